import { useTranslation } from "react-i18next";
import { useCancelDeliveryMutation } from "../../api/generated/endpoints";
import Button from "../../components/Button";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";

export default function CancelOrderButton({ order }) {
  const { t } = useTranslation("store");
  const confirm = useConfirm();
  const cancelOrder = useCommand(useCancelDeliveryMutation());

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      icon: "close-circle",
      title: t("cancel.title", { number: order.number }),
      message: t(order.driver ? "cancel.messageWithDriver" : "cancel.message"),
      confirmLabel: t("cancel.confirm"),
      cancelLabel: t("cancel.keep"),
      isDestructive: true,
    });
    if (isConfirmed) cancelOrder.send({ deliveryId: order.id });
  }

  return (
    <Button
      title={t("cancel.confirm")}
      variant="dangerTint"
      isCompact
      isLoading={cancelOrder.isPending}
      onPress={confirmCancellation}
    />
  );
}
