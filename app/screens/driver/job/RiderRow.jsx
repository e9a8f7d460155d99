import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import Button from "../../../components/buttons/Button";
import CallButton from "../../../components/buttons/CallButton";
import IconButton from "../../../components/buttons/IconButton";
import Card from "../../../components/layout/Card";
import Row from "../../../components/layout/Row";
import ListRow from "../../../components/lists/ListRow";
import Avatar from "../../../components/people/Avatar";
import UnreadBadge from "../../../components/status/UnreadBadge";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { SPACING } from "../../../constants/theme";
import { useServices } from "../../../hooks/useServices";
import { selectLastUnreadMessage } from "../../../store/chat/chatSlice";
import { getRiderName } from "../../../utils/rideText";
import { getFirstName, isolateText } from "../../../utils/text";

/** @import { DriverRide } from "../../../api/generated/types" */

function ChatButton({ rideId }) {
  const { t } = useTranslation("chat");
  const navigation = useNavigation();
  return (
    <View style={styles.chatButton}>
      <IconButton
        icon="chatbubble-ellipses"
        label={t("title")}
        variant="neutral"
        onPress={() => navigation.navigate("Chat", { rideId })}
      />
      <UnreadBadge rideId={rideId} />
    </View>
  );
}

function NoteCard({ icon, text, ...cardProps }) {
  return (
    <Card variant="panel" {...cardProps}>
      <Row>
        <Icon name={icon} size={20} />
        <Text weight="medium" numberOfLines={cardProps.onPress && 2}>
          {isolateText(text)}
        </Text>
      </Row>
    </Card>
  );
}

/**
 * The person to pick up, the ways to reach them, their note and their last unread message.
 * @param {{ ride: DriverRide }} props
 */
export default function RiderRow({ ride, subtitle }) {
  const { t } = useTranslation("ride");
  const navigation = useNavigation();
  const { links } = useServices();
  const unreadMessage = useSelector((state) => selectLastUnreadMessage(state, ride.id));
  const name = ride.passengerName ?? ride.riderName;
  const phone = ride.passengerPhone ?? ride.riderPhone;
  const bookerName = getRiderName(ride);
  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={
          ride.passengerName
            ? `${t("passenger.bookedBy", { name: bookerName })}\n${subtitle}`
            : subtitle
        }
        trailing={
          <Row gap="small">
            <CallButton phone={phone} label={t("calls.call", { name: getFirstName(name) })} />
            <ChatButton rideId={ride.id} />
          </Row>
        }
      />
      {ride.passengerPhone && ride.riderPhone && (
        <Button
          title={t("calls.call", { name: bookerName })}
          icon="call"
          variant="secondary"
          isCompact
          onPress={() => links.openDialer(ride.riderPhone)}
        />
      )}
      {ride.pickupNote && !ride.startedAt && (
        <NoteCard icon="create-outline" text={ride.pickupNote} />
      )}
      {unreadMessage && (
        <NoteCard
          variant="tinted"
          icon="chatbubble-ellipses"
          text={unreadMessage.body}
          onPress={() => navigation.navigate("Chat", { rideId: ride.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // UnreadBadge extends above the button, where the sheet's scroll view would clip it.
  chatButton: { marginVertical: SPACING.tiny },
});
