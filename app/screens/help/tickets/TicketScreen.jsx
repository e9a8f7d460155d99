import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useGetTicketQuery } from "../../../api/generated/endpoints";
import Button from "../../../components/buttons/Button";
import Screen from "../../../components/screen/Screen";
import QueryContent from "../../../components/status/QueryContent";
import { selectTicket, ticketRead } from "../../../store/support/ticketsSlice";
import TicketConversation from "./TicketConversation";
import { getTicketStatus } from "./tickets";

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
