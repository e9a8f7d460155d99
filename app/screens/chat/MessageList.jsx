import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useListMessagesQuery } from "../../api/generated/endpoints";
import { Role } from "../../api/generated/enums";
import { ChatIllustration } from "../../components/art/supportIllustrations";
import Row from "../../components/layout/Row";
import EmptyState from "../../components/status/EmptyState";
import QueryContent from "../../components/status/QueryContent";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import { RADII, SPACING } from "../../constants/theme";
import { useFallbackPolling } from "../../hooks/useFallbackPolling";
import { useTheme } from "../../hooks/useTheme";
import { selectChat } from "../../store/chat/chatSlice";
import { selectIsOnline } from "../../store/core/connectionSlice";
import { formatTime } from "../../utils/dates";
import { getCounterpartName } from "../../utils/rideText";
import { isChatOpen } from "../../utils/rides";
import { getWritingDirection, joinDetails } from "../../utils/text";

/** @import { Ride } from "../../utils/rides" */

const POLLING_INTERVAL_MS = 5000;

const STATUS_ICONS = {
  sent: "checkmark",
  sending: "time-outline",
  waiting: "time-outline",
  unsent: "alert-circle",
};

function getSendStatus({ status = "sent" }, isOnline) {
  if (status !== "queued") return status;
  return isOnline ? "sending" : "waiting";
}

const MessageBubble = memo(function MessageBubble({ message, isOwn }) {
  const { t } = useTranslation("chat");
  const { colors } = useTheme();
  const status = useSelector((state) => getSendStatus(message, selectIsOnline(state)));
  const statusColor = status === "unsent" ? "dangerText" : "textSecondary";
  const backgroundColor = isOwn ? colors.brandFill : colors.panel;
  const writingDirection = getWritingDirection(message.body);
  return (
    <View
      accessible
      testID="message"
      style={[styles.bubble, isOwn ? styles.ownBubble : styles.receivedBubble, { backgroundColor }]}
    >
      <Text style={{ writingDirection }}>{message.body}</Text>
      <Row gap="tiny" justify="flex-end">
        <Text variant="caption" color={statusColor}>
          {joinDetails(
            status === "sent" && formatTime(message.sentAt),
            isOwn && t(`statuses.${status}`),
          )}
        </Text>
        {isOwn && <Icon name={STATUS_ICONS[status]} size={14} color={statusColor} />}
      </Row>
    </View>
  );
});

/** @param {{ ride: Ride }} props */
export default function MessageList({ ride, ref }) {
  const { t } = useTranslation("chat");
  const fallbackIntervalMs = useFallbackPolling(POLLING_INTERVAL_MS);
  const pollingInterval = isChatOpen(ride) ? fallbackIntervalMs : 0;
  const query = useListMessagesQuery({ rideId: ride.id }, { pollingInterval });
  const chat = useSelector((state) => selectChat(state, ride.id));
  const reversedMessages = useMemo(
    () => [...chat.messages, ...chat.localMessages].reverse(),
    [chat],
  );
  const viewerId = ride.viewerRole === Role.RIDER ? ride.riderId : ride.driverId;

  if (reversedMessages.length === 0) {
    const status = isChatOpen(ride) ? "open" : "closed";
    return (
      <ScrollView tabIndex={0} style={styles.list} contentContainerStyle={styles.content}>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              illustration={<ChatIllustration />}
              title={t(`empty.${status}.title`)}
              message={t(`empty.${status}.message`, { name: getCounterpartName(ride) })}
            />
          )}
        </QueryContent>
      </ScrollView>
    );
  }

  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={reversedMessages}
      keyExtractor={({ senderId, clientId }) => `${senderId}:${clientId}`}
      renderItem={({ item }) => <MessageBubble message={item} isOwn={item.senderId === viewerId} />}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "82%",
    gap: 2,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 10,
    borderRadius: RADII.banner,
  },
  ownBubble: { alignSelf: "flex-end", borderBottomEndRadius: RADII.small },
  receivedBubble: { alignSelf: "flex-start", borderBottomStartRadius: RADII.small },
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
  },
});
