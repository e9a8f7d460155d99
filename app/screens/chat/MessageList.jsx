import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { useListMessagesQuery } from "../../api/generated/endpoints";
import { Role } from "../../api/generated/enums";
import ChatIllustration from "../../components/art/ChatIllustration";
import EmptyState from "../../components/status/EmptyState";
import QueryContent from "../../components/status/QueryContent";
import { SPACING } from "../../constants/theme";
import { useFallbackPolling } from "../../hooks/useFallbackPolling";
import { selectChat } from "../../store/chat/chatSlice";
import { getCounterpartName } from "../../utils/rideText";
import { isChatOpen } from "../../utils/rides";
import MessageBubble from "./MessageBubble";

const POLLING_INTERVAL_MS = 5000;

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
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
  },
});
