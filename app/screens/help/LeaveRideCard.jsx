import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { api, useLeaveRideMutation } from "../../api/generated/endpoints";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Column from "../../components/Column";
import Text from "../../components/Text";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";

/** Releases the rider from a ride that the driver has not ended. `onLeft` receives the ticket. */
export default function LeaveRideCard({ rideId, onLeft }) {
  const { t } = useTranslation("help");
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const leaveRide = useCommand(useLeaveRideMutation(), {
    onSuccess: (ticket) => {
      // The response is the ticket, and the socket that carries the changed ride may be down.
      dispatch(api.util.invalidateTags(["rides"]));
      onLeft(ticket);
    },
  });

  async function confirmLeaving() {
    const isConfirmed = await confirm({
      icon: "exit",
      title: t("leaveRide.confirmTitle"),
      message: t("leaveRide.confirmMessage"),
      confirmLabel: t("leaveRide.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await leaveRide.send({ rideId });
  }

  return (
    <Card>
      <Column>
        <Text variant="label">{t("leaveRide.title")}</Text>
        <Text variant="secondary">{t("leaveRide.message")}</Text>
      </Column>
      <Button
        title={t("leaveRide.action")}
        icon="exit"
        variant="dangerTint"
        isCompact
        isLoading={leaveRide.isPending}
        onPress={confirmLeaving}
      />
    </Card>
  );
}
