import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Button from "../../../components/buttons/Button";
import { selectIsOnline } from "../../../store/core/connectionSlice";
import { selectIsDropoffUnconfirmed } from "../../../store/driver/selectors";
import { formatKilometers, getLocalizedText } from "../../../utils/format";
import { getRideEndpoints } from "../../../utils/rides";
import { showErrorToast } from "../../../utils/toast";
import ArrivalLinks from "../job/ArrivalLinks";
import CashDueCard from "../job/CashDueCard";
import CompleteButton from "../job/CompleteButton";
import RiderRow from "./RiderRow";
import UnknownFareNotice from "./UnknownFareNotice";
import { useFinalFareRequest } from "./useFinalFareRequest";

export function RidePaymentPanel({ job: ride }) {
  const { t } = useTranslation("driver");
  const isDropoffUnanswered = useSelector(selectIsDropoffUnconfirmed);
  const details = t(`ride.fareBasis.${ride.distanceSource ?? "noConnection"}`, {
    distance: formatKilometers(ride.distanceKm),
  });
  return (
    <>
      <RiderRow ride={ride} subtitle={getLocalizedText(ride.destinationName)} />
      {isDropoffUnanswered ? (
        <UnknownFareNotice ride={ride} />
      ) : (
        <CashDueCard job={ride} details={details} />
      )}
    </>
  );
}

export function RidePaymentActions({ job: ride }) {
  const { t } = useTranslation("driver");
  const isOnline = useSelector(selectIsOnline);
  const fareRequest = useFinalFareRequest(ride.id);

  // Only the driver retries the drop-off request. An automatic retry could set a `finalFareLbp`
  // that differs from the `estFareLbp` that the rider has already paid.
  async function retryFareRequest() {
    const { error } = await fareRequest.send();
    if (error) showErrorToast(error);
  }

  return (
    <>
      <CompleteButton job={ride} isDisabled={fareRequest.isPending} />
      <ArrivalLinks coordinate={getRideEndpoints(ride).destination}>
        {isOnline && ride.finalFareLbp === null && (
          <Button
            title={t("ride.getFinalFare")}
            icon="refresh"
            variant="link"
            isCompact
            isLoading={fareRequest.isPending}
            onPress={retryFareRequest}
          />
        )}
      </ArrivalLinks>
    </>
  );
}
