import { useTranslation } from "react-i18next";
import { useCancelBookedRideMutation } from "../../api/generated/endpoints";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { getDriverName } from "./rideText";

/** `cancelRide` asks for confirmation first. */
export function useRideCancellation(ride) {
  const { t } = useTranslation("trip");
  const confirm = useConfirm();
  const { send, isPending } = useCommand(useCancelBookedRideMutation());

  async function cancelRide() {
    const isConfirmed = await confirm({
      icon: "close-circle",
      title: t("cancel.title"),
      message: t("cancel.message", { name: getDriverName(ride) }),
      confirmLabel: t("cancel.confirm"),
      cancelLabel: t("cancel.keep"),
      isDestructive: true,
    });
    if (isConfirmed) await send({ rideId: ride.id, body: {} });
  }

  return { cancelRide, isCancelling: isPending };
}
