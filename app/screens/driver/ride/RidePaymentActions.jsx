import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Button from "../../../components/Button";
import { selectIsOnline } from "../../../store/core/connectionSlice";
import { showErrorToast } from "../../../utils/toast";
import CompleteButton from "../job/CompleteButton";
import { useFinalFareRequest } from "./useFinalFareRequest";

export default function RidePaymentActions({ job: ride }) {
  const { t } = useTranslation("driver");
  const isOnline = useSelector(selectIsOnline);
  const fareRequest = useFinalFareRequest(ride.id);

  // The retry is never automatic, because the rider may already have paid the estimate.
  async function retryFareRequest() {
    const { error } = await fareRequest.send();
    if (error) showErrorToast(error);
  }

  return (
    <>
      <CompleteButton job={ride} isDisabled={fareRequest.isPending} />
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
    </>
  );
}
