import { useTranslation } from "react-i18next";
import Divider from "../../../components/Divider";
import { formatCurrency, getLocalizedText } from "../../../utils/format";
import LegSummary from "../job/LegSummary";
import RiderRow from "./RiderRow";

export default function ToDestinationPanel({ job: ride }) {
  const { t } = useTranslation("driver");
  const amount = formatCurrency(ride.estFareLbp);
  return (
    <>
      <LegSummary
        label={t("ride.toDestination")}
        placeName={getLocalizedText(ride.destinationName)}
        leg={ride}
      />
      <Divider />
      <RiderRow ride={ride} subtitle={t("ride.estimate", { amount })} />
    </>
  );
}
