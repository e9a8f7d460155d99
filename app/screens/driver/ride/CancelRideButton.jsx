import { useTranslation } from "react-i18next";
import { useCancelBookedRideMutation } from "../../../api/generated/endpoints";
import CancelJobButton from "../job/CancelJobButton";

export default function CancelRideButton({ ride }) {
  const { t } = useTranslation("driver");
  const mutation = useCancelBookedRideMutation();
  return (
    <CancelJobButton
      mutation={mutation}
      args={{ rideId: ride.id }}
      dialog={{
        title: t("cancel.title"),
        message: t("cancel.message"),
        confirmLabel: t("cancel.action"),
        cancelLabel: t("cancel.keep"),
      }}
      successMessage={t("cancel.done")}
    />
  );
}
