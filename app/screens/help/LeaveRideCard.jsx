import { useTranslation } from "react-i18next";
import { useLeaveRideMutation } from "../../api/generated/endpoints";
import Button from "../../components/buttons/Button";
import Card from "../../components/layout/Card";
import Column from "../../components/layout/Column";
import Text from "../../components/text/Text";
import { useDestructiveCommand } from "../../hooks/useDestructiveCommand";

/** Lets the rider leave an `in_progress` ride. `onLeft` receives the ticket that this opens. */
export default function LeaveRideCard({ rideId, onLeft }) {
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
        onPress={() => leaveRide.send({ rideId })}
      />
    </Card>
  );
}
