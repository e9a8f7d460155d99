import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner";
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
      {/* The drop-off may have reached the server although its response did not arrive. */}
      {ride.finalFareLbp === null && (
        <Banner icon="phone-portrait" message={t("ride.checkRiderScreen")} />
      )}
    </>
  );
}
