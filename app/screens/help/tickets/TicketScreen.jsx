import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { useGetTicketQuery } from "../../../api/generated/endpoints";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Screen from "../../../components/screen/Screen";
import Banner from "../../../components/status/Banner";
import QueryContent from "../../../components/status/QueryContent";
import Text from "../../../components/text/Text";
import { SPACING } from "../../../constants/theme";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectTicket, ticketRead } from "../../../store/support/ticketsSlice";
import { formatDayAndTime } from "../../../utils/dates";
import { isolateText } from "../../../utils/text";
import RideRow from "./RideRow";
import TicketBadges from "./TicketBadges";
import { getTicketStatus, getTicketText } from "./tickets";

function TicketMessage({ text, createdAt, isOwn }) {
  const { t } = useTranslation("help");
  const nowMs = useServerNow();
  return (
    <Card
      variant={isOwn ? "tinted" : "panel"}
      style={[styles.message, isOwn ? styles.own : styles.reply]}
    >
      <Text variant="secondary" weight="semiBold" color="brandText">
        {t(isOwn ? "ticket.you" : "ticket.team")}
      </Text>
      <Text selectable>{isolateText(text)}</Text>
      <Text variant="caption" style={styles.time}>
        {formatDayAndTime(createdAt, nowMs)}
      </Text>
    </Card>
  );
}

function TicketConversation({ ticket }) {
  const { t } = useTranslation("help");
  const status = getTicketStatus(ticket);
  return (
    <>
      <TicketBadges ticket={ticket} />
      {ticket.ride && (
        <Card>
          <RideRow ride={ticket.ride} />
        </Card>
      )}
      <TicketMessage text={getTicketText(ticket)} createdAt={ticket.createdAt} isOwn />
      {ticket.replies.map((reply) => (
        <TicketMessage key={reply.id} text={reply.body} createdAt={reply.createdAt} />
      ))}
      {status === "waiting" && (
        <Banner
          icon="checkmark-circle"
          tone="success"
          title={t("ticket.receivedTitle")}
          message={t(`ticket.received.${ticket.kind}`)}
        />
      )}
      {status === "closed" && (
        <Banner icon="lock-closed" tone="neutral" message={t("ticket.closed")} />
      )}
    </>
  );
}

export default function TicketScreen({ navigation, route }) {
  const { t } = useTranslation("help");
  const dispatch = useDispatch();
  const { ticketId } = route.params;
  const ticketQuery = useGetTicketQuery({ ticketId });
  const ticket = useSelector((state) => selectTicket(state, ticketId)) ?? ticketQuery.currentData;

  useEffect(() => {
    if (ticket) dispatch(ticketRead(ticket.id));
  }, [ticket, dispatch]);

  const footer = ticket && getTicketStatus(ticket) !== "waiting" && (
    <Button
      title={t("ticket.writeAgain")}
      variant="secondary"
      onPress={() => navigation.replace("NewTicket", { rideId: ticket.rideId })}
    />
  );

  return (
    <Screen header={{ title: t("ticket.title") }} footer={footer}>
      <QueryContent query={{ ...ticketQuery, currentData: ticket }}>
        {() => <TicketConversation ticket={ticket} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.tiny },
  time: { alignSelf: "flex-end" },
  own: { marginStart: SPACING.large },
  reply: { marginEnd: SPACING.large },
});
