import { useTranslation } from "react-i18next";
import Button from "../../../components/buttons/Button";
import { useOpenRideCancellation } from "../../ride/RideCancellationProvider";

export default function CancelRideButton() {
  const { t } = useTranslation("ride");
  const openCancellation = useOpenRideCancellation();
  return (
    <Button title={t("cancel.confirm")} variant="dangerLink" isCompact onPress={openCancellation} />
  );
}
