import { useTranslation } from "react-i18next";
import { useCancelReservationMutation } from "../../../api/generated/endpoints";
import Button from "../../../components/buttons/Button";
import { useDestructiveCommand } from "../../../hooks/useDestructiveCommand";
import { formatPoints } from "../../../utils/format";

export default function CancelReservationButton({ reservation }) {
  const { t } = useTranslation("rewards");
  const points = formatPoints(reservation.costPoints);
  const cancelReservation = useDestructiveCommand(useCancelReservationMutation(), {
    dialog: {
      icon: "gift",
      title: t("cancellation.title"),
      message: t("cancellation.message", { points }),
      confirmLabel: t("cancellation.confirm"),
      cancelLabel: t("cancellation.keep"),
    },
  });

  return (
    <Button
      title={t("cancellation.open", { points })}
      variant="dangerTint"
      isLoading={cancelReservation.isPending}
      onPress={() => cancelReservation.send({ reservationId: reservation.id })}
    />
  );
}
