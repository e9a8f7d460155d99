import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useShareRideMutation } from "../../../api/generated/endpoints";
import Row from "../../../components/layout/Row";
import UnreadBadge from "../../../components/status/UnreadBadge";
import { useCommand } from "../../../hooks/useCommand";
import { useServices } from "../../../hooks/useServices";
import { getDriverName } from "../../../utils/rideText";
import { isolateLeftToRight } from "../../../utils/text";
import ActionButton from "./RideAction";
import { useRideCancellation } from "./useRideCancellation";

export default function RideActions({ ride }) {
  const { t } = useTranslation("ride");
  const navigation = useNavigation();
  const { links } = useServices();
  const { cancelRide, isCancelling } = useRideCancellation(ride);
  const shareRide = useCommand(useShareRideMutation(), { onSuccess: openShareSheet });

  function openShareSheet({ url }) {
    const plate = isolateLeftToRight(ride.driver.plate);
    links.shareText(t("live.shareMessage", { name: getDriverName(ride), plate, url }));
  }

  return (
    <Row gap="tiny">
      <ActionButton
        title={t("chat:title")}
        icon="chatbubble-ellipses"
        badge={<UnreadBadge rideId={ride.id} />}
        onPress={() => navigation.navigate("Chat", { rideId: ride.id })}
      />
      <ActionButton
        title={t("live.call")}
        icon="call"
        onPress={() => links.openDialer(ride.driverPhone)}
      />
      <ActionButton
        title={t("live.share")}
        icon="share-social"
        tone="neutral"
        isLoading={shareRide.isPending}
        onPress={() => shareRide.send({ rideId: ride.id })}
      />
      {ride.startedAt ? (
        <ActionButton
          title={t("live.help")}
          icon="help-buoy"
          tone="neutral"
          onPress={() => navigation.navigate("EmergencyHelp")}
        />
      ) : (
        <ActionButton
          title={t("common:actions.cancel")}
          icon="close"
          tone="danger"
          isLoading={isCancelling}
          onPress={cancelRide}
        />
      )}
    </Row>
  );
}
