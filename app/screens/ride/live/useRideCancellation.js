import { useTranslation } from "react-i18next";
import { useCancelBookedRideMutation } from "../../../api/generated/endpoints";
import { useDestructiveCommand } from "../../../hooks/useDestructiveCommand";
import { getDriverName } from "../../../utils/rideText";

/** @import { RiderRide } from "../../../api/generated/types" */

/**
 * `cancelRide` asks for confirmation first.
 * @param {RiderRide} ride
 */
export function useRideCancellation(ride) {
  const { t } = useTranslation("ride");
  const { send, isPending } = useDestructiveCommand(useCancelBookedRideMutation(), {
    dialog: {
      icon: "close-circle",
      title: t("cancel.title"),
      message: t("cancel.message", { name: getDriverName(ride) }),
      confirmLabel: t("cancel.confirm"),
      cancelLabel: t("cancel.keep"),
    },
  });

  return { cancelRide: () => send({ rideId: ride.id }), isCancelling: isPending };
}
