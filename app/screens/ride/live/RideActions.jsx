import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShareRideMutation } from "../../../api/generated/endpoints";
import Touchable from "../../../components/buttons/Touchable";
import Row from "../../../components/layout/Row";
import Spinner from "../../../components/status/Spinner";
import UnreadBadge from "../../../components/status/UnreadBadge";
import IconDisc from "../../../components/text/IconDisc";
import Text from "../../../components/text/Text";
import { SPACING } from "../../../constants/theme";
import { useCommand } from "../../../hooks/useCommand";
import { useServices } from "../../../hooks/useServices";
import { buildShareMessage } from "../../../utils/rideText";
import { useOpenRideCancellation } from "../RideCancellationProvider";

/** @import { RiderRide } from "../../../api/generated/types" */

const DISC_SIZE = 46;

/** A round icon over its title. `badge` is drawn on the disc. */
function ActionButton({ title, icon, badge, isLoading, onPress }) {
  return (
    <Touchable
      label={title}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={styles.action}
    >
      <View style={styles.disc}>
        {isLoading ? <Spinner /> : <IconDisc name={icon} size={DISC_SIZE} />}
        {badge}
      </View>
      <Text variant="tag" isCentered>
        {title}
      </Text>
    </Touchable>
  );
}

/** @param {{ ride: RiderRide }} props */
export default function RideActions({ ride }) {
  const { t } = useTranslation("ride");
  const navigation = useNavigation();
  const { links } = useServices();
  const openCancellation = useOpenRideCancellation();
  const shareRide = useCommand(useShareRideMutation(), { onSuccess: openShareSheet });

  function openShareSheet({ url }) {
    links.shareText(buildShareMessage(ride, url));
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
        isLoading={shareRide.isPending}
        onPress={() => shareRide.send({ rideId: ride.id })}
      />
      {ride.startedAt ? (
        <ActionButton
          title={t("live.help")}
          icon="help-buoy"
          onPress={() => navigation.navigate("EmergencyHelp")}
        />
      ) : (
        <ActionButton title={t("common:actions.cancel")} icon="close" onPress={openCancellation} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: "center", alignSelf: "flex-start", gap: SPACING.tiny },
  disc: { width: DISC_SIZE, height: DISC_SIZE, justifyContent: "center" },
});
