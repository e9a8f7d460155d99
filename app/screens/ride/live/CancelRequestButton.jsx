import { useTranslation } from "react-i18next";
import Button from "../../../components/buttons/Button";
import { useRideCancellation } from "./useRideCancellation";

export default function CancelRequestButton({ ride }) {
  const { t } = useTranslation("ride");
  const { cancelRide, isCancelling } = useRideCancellation(ride);
  return (
    <Button
      title={t("request.cancel")}
      variant="secondary"
      isLoading={isCancelling}
      onPress={cancelRide}
    />
  );
}
