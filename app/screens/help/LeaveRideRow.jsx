import { useTranslation } from "react-i18next";
import { useLeaveRideMutation } from "../../api/generated/endpoints";
import LinkRow from "../../components/lists/LinkRow";
import Spinner from "../../components/status/Spinner";
import { useDestructiveCommand } from "../../hooks/useDestructiveCommand";

/** Lets the rider leave an `in_progress` ride. `onLeft` receives the ticket that this opens. */
export default function LeaveRideRow({ rideId, onLeft }) {
  const { t } = useTranslation("help");
  const leaveRide = useDestructiveCommand(useLeaveRideMutation(), {
    dialog: {
      icon: "exit",
      title: t("leaveRide.confirmTitle"),
      message: t("leaveRide.confirmMessage"),
      confirmLabel: t("leaveRide.confirm"),
    },
    onSuccess: onLeft,
  });

  return (
    <LinkRow
      icon="exit-outline"
      label={t("leaveRide.action")}
      title={t("leaveRide.action")}
      subtitle={t("leaveRide.hint")}
      {...(leaveRide.isPending && { trailing: <Spinner /> })}
      onPress={() => leaveRide.send({ rideId })}
    />
  );
}
