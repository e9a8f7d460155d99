import { useTranslation } from "react-i18next";
import { formatKilometers, getLocalizedText } from "../../../utils/format";
import CashDueCard from "../job/CashDueCard";
import RiderRow from "./RiderRow";

export default function RidePaymentPanel({ job: ride }) {
  const { t } = useTranslation("driver");
  const details = t(`ride.fareBasis.${ride.distanceSource ?? "noConnection"}`, {
    distance: formatKilometers(ride.distanceKm),
  });
  return (
    <>
      <RiderRow ride={ride} subtitle={getLocalizedText(ride.destinationName)} />
      <CashDueCard job={ride} details={details} />
    </>
  );
}
