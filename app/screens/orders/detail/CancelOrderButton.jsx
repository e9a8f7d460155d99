import { useTranslation } from "react-i18next";
import { useCancelDeliveryMutation } from "../../../api/generated/endpoints";
import Button from "../../../components/buttons/Button";
import { useDestructiveCommand } from "../../../hooks/useDestructiveCommand";

export default function CancelOrderButton({ order }) {
  const { t } = useTranslation("orders");
  const cancelOrder = useDestructiveCommand(useCancelDeliveryMutation(), {
    dialog: {
      icon: "close-circle",
      title: t("cancel.title", { number: order.number }),
      message: t(order.driver ? "cancel.messageWithDriver" : "cancel.message"),
      confirmLabel: t("cancel.confirm"),
      cancelLabel: t("cancel.keep"),
    },
  });

  return (
    <Button
      title={t("cancel.confirm")}
      variant="dangerTint"
      isCompact
      isLoading={cancelOrder.isPending}
      onPress={() => cancelOrder.send({ deliveryId: order.id })}
    />
  );
}
