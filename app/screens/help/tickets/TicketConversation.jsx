import { useTranslation } from "react-i18next";
import Card from "../../../components/layout/Card";
import Banner from "../../../components/status/Banner";
import RideRow from "./RideRow";
import TicketBadges from "./TicketBadges";
import TicketMessage from "./TicketMessage";
import { getTicketStatus, getTicketText } from "./tickets";

export default function TicketConversation({ ticket }) {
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
