import { useTranslation } from "react-i18next";
import { useCancelReservationMutation } from "../../api/generated/endpoints";
import Button from "../../components/Button";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { formatPoints } from "../../utils/format";

export default function CancelReservationButton({ reservation }) {
  const { t } = useTranslation("rewards");
  const confirm = useConfirm();
  const cancelReservation = useCommand(useCancelReservationMutation());
  const points = formatPoints(reservation.costPoints);

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      icon: "gift",
      title: t("cancellation.title"),
      message: t("cancellation.message", { points }),
      confirmLabel: t("cancellation.confirm"),
      cancelLabel: t("cancellation.keep"),
      isDestructive: true,
    });
    if (isConfirmed) cancelReservation.send({ reservationId: reservation.id });
  }

  return (
    <Button
      title={t("cancellation.open", { points })}
      variant="secondary"
      isLoading={cancelReservation.isPending}
      onPress={confirmCancellation}
    />
  );
}
