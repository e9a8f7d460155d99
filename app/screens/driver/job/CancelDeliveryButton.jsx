import { useTranslation } from "react-i18next";
import { useDeclineDeliveryMutation } from "../../../api/generated/endpoints";
import Button from "../../../components/buttons/Button";
import { useDestructiveCommand } from "../../../hooks/useDestructiveCommand";
import { showToast } from "../../../utils/toast";

/** Returns a delivery to the search before the pickup. */
export default function CancelDeliveryButton({ delivery }) {
  const { t } = useTranslation("driver");
  const title = t("cancel.delivery.action");
  const declineDelivery = useDestructiveCommand(useDeclineDeliveryMutation(), {
    dialog: {
      icon: "close-circle",
      title: t("cancel.delivery.title"),
      message: t("cancel.delivery.message"),
      confirmLabel: title,
      cancelLabel: t("cancel.delivery.keep"),
    },
    onSuccess: () => showToast("info", t("cancel.delivery.done")),
  });

  return (
    <Button
      title={title}
      variant="dangerLink"
      isCompact
      isLoading={declineDelivery.isPending}
      onPress={() => declineDelivery.send({ deliveryId: delivery.id })}
    />
  );
}
