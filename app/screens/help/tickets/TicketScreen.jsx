import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSelector } from "react-redux";
import {
  useCreateTicketReplyMutation,
  useGetTicketQuery,
  useMarkTicketReadMutation,
} from "../../../api/generated/endpoints";
import { TicketState } from "../../../api/generated/enums";
import { INPUT_RULES } from "../../../api/generated/inputRules";
import Button from "../../../components/buttons/Button";
import MessageField from "../../../components/forms/MessageField";
import Card from "../../../components/layout/Card";
import Screen from "../../../components/screen/Screen";
import Banner from "../../../components/status/Banner";
import QueryContent from "../../../components/status/QueryContent";
import Text from "../../../components/text/Text";
import { SPACING } from "../../../constants/theme";
import { useBottomPadding } from "../../../hooks/useBottomPadding";
import { useCommand } from "../../../hooks/useCommand";
import { useFallbackPolling } from "../../../hooks/useFallbackPolling";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectIsForeground, selectIsOnline } from "../../../store/core/connectionSlice";
import { selectTicket } from "../../../store/support/ticketsSlice";
import { formatDayAndTime } from "../../../utils/dates";
import { isolateText } from "../../../utils/text";
import JobRow from "./JobRow";
import TicketBadges from "./TicketBadges";
import { getTicketText } from "./tickets";

const POLLING_INTERVAL_MS = 10_000;

/** Tells the server which replies the user has had on the screen. */
function useReadReceipt(ticket) {
  const [markRead] = useMarkTicketReadMutation();
  const isFocused = useIsFocused();
  const canReport = useSelector((state) => selectIsForeground(state) && selectIsOnline(state));

  useEffect(() => {
    if (ticket?.unreadReplyCount > 0 && isFocused && canReport) {
      markRead({ ticketId: ticket.id, body: { replyCount: ticket.replies.length } });
    }
  }, [ticket, isFocused, canReport, markRead]);
}

function TicketMessage({ text, createdAt, isOwn }) {
  const { t } = useTranslation("help");
  const nowMs = useServerNow();
  return (
    <Card
      variant={isOwn ? "tinted" : "panel"}
      style={[styles.message, isOwn ? styles.own : styles.reply]}
    >
      {!isOwn && (
        <Text variant="secondary" weight="semiBold" color="text">
          {t("ticket.team")}
        </Text>
      )}
      <Text selectable>{isolateText(text)}</Text>
      <Text variant="caption" style={styles.time}>
        {formatDayAndTime(createdAt, nowMs)}
      </Text>
    </Card>
  );
}

function StatusBanner({ ticket, canReply }) {
  const { t } = useTranslation("help");
  const { state, replies, alert, kind } = ticket;
  if (state === TicketState.CLOSED) {
    const message = t(canReply ? "ticket.reopenable" : "ticket.closed");
    return <Banner icon="lock-closed" tone="neutral" message={message} />;
  }
  if (replies.length > 0) return null;
  const alertTitleKey = `alert.status.${alert?.seenAt ? "seen" : "sent"}.title`;
  return (
    <Banner
      icon="checkmark-circle"
      tone={alert && !alert.seenAt ? "info" : "success"}
      title={t(alert ? alertTitleKey : "ticket.receivedTitle")}
      message={t(`ticket.received.${kind}`)}
    />
  );
}

function TicketConversation({ ticket, canReply }) {
  return (
    <>
      <TicketBadges ticket={ticket} />
      {ticket.job && <JobRow job={ticket.job} />}
      <TicketMessage text={getTicketText(ticket)} createdAt={ticket.createdAt} isOwn />
      {ticket.replies.map(({ id, body, createdAt, isFromUser }) => (
        <TicketMessage key={id} text={body} createdAt={createdAt} isOwn={isFromUser} />
      ))}
      <StatusBanner ticket={ticket} canReply={canReply} />
    </>
  );
}

function ReplyField({ ticketId }) {
  const { t } = useTranslation("help");
  const [text, setText] = useState("");
  const createReply = useCommand(useCreateTicketReplyMutation(), { onSuccess: () => setText("") });
  return (
    <MessageField
      label={t("ticket.reply")}
      inputRules={INPUT_RULES.createTicketReply.body}
      value={text}
      isSending={createReply.isPending}
      onChangeText={setText}
      onSend={(body) => createReply.send({ ticketId, body: { body } })}
    />
  );
}

export default function TicketScreen({ navigation, route }) {
  const { t } = useTranslation("help");
  const scrollRef = useRef(null);
  const paddingBottom = useBottomPadding();
  const nowMs = useServerNow();
  const { ticketId } = route.params;
  const pollingInterval = useFallbackPolling(POLLING_INTERVAL_MS);
  const ticketQuery = useGetTicketQuery({ ticketId }, { pollingInterval });
  const ticket = useSelector((state) => selectTicket(state, ticketId));
  const canReply =
    ticket?.state === TicketState.OPEN || nowMs < Date.parse(ticket?.reopenableUntil);
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });
  useReadReceipt(ticket);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={SPACING.small - paddingBottom}
      style={styles.screen}
    >
      <Screen header={{ title: t("ticket.title") }} isScrollable={false}>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          onLayout={scrollToEnd}
          onContentSizeChange={scrollToEnd}
          contentContainerStyle={styles.conversation}
        >
          <QueryContent query={{ ...ticketQuery, currentData: ticket }}>
            {() => <TicketConversation ticket={ticket} canReply={canReply} />}
          </QueryContent>
        </ScrollView>
        <View style={[styles.footer, { paddingBottom }]}>
          {canReply && <ReplyField ticketId={ticketId} />}
          {ticket && !canReply && (
            <Button
              title={t("ticket.writeAgain")}
              variant="secondary"
              onPress={() => navigation.replace("NewTicket", { job: ticket.job })}
            />
          )}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  conversation: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gap,
  },
  footer: { paddingHorizontal: SPACING.gutter },
  message: { maxWidth: "85%", gap: 0, paddingVertical: SPACING.small },
  time: { alignSelf: "flex-end" },
  own: { alignSelf: "flex-end" },
  reply: { alignSelf: "flex-start" },
});
