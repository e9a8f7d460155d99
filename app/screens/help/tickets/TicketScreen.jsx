import { useTranslation } from "react-i18next";
import { useGetTicketQuery } from "../../../api/generated/endpoints";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import QueryContent from "../../../components/QueryContent";
import Screen from "../../../components/Screen";
import RideRow from "./RideRow";
import TicketBadges from "./TicketBadges";
import TicketMessage from "./TicketMessage";
import { getTicketStatus, getTicketText } from "./tickets";

export default function TicketScreen({ navigation, route }) {
  const { t } = useTranslation("help");
  const ticketQuery = useGetTicketQuery({ ticketId: route.params.ticketId });
  const ticket = ticketQuery.currentData;
  const status = ticket && getTicketStatus(ticket);

  return (
    <Screen
      header={{ title: t("ticket.title") }}
      footer={
        ticket &&
        status !== "waiting" && (
          <Button
            title={t("ticket.writeAgain")}
            variant="secondary"
            onPress={() => navigation.replace("NewTicket", { rideId: ticket.rideId })}
          />
        )
      }
    >
      <QueryContent query={ticketQuery}>
        {() => (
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
        )}
      </QueryContent>
    </Screen>
  );
}
