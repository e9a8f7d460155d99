import { useTranslation } from "react-i18next";
import Divider from "../../../components/Divider";
import { getLocalizedText } from "../../../utils/format";
import LegSummary from "../job/LegSummary";
import RiderRow from "./RiderRow";

export default function ToPickupPanel({ job: ride }) {
  const { t } = useTranslation("driver");
  const place = getLocalizedText(ride.destinationName);
  return (
    <>
      <LegSummary
        label={t("ride.toPickup")}
        placeName={getLocalizedText(ride.pickupName)}
        leg={ride.approach}
      />
      <Divider />
      <RiderRow ride={ride} subtitle={t("ride.goingTo", { place })} />
    </>
  );
}
