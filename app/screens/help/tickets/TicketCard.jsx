import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Text from "../../../components/text/Text";
import { selectTicket, selectUnreadTicketIds } from "../../../store/support/ticketsSlice";
import { formatDay } from "../../../utils/dates";
import { isolateText } from "../../../utils/text";
import TicketBadges from "./TicketBadges";
import { getTicketText } from "./tickets";

export default function TicketCard({ listedTicket, nowMs, onPress }) {
  const { t } = useTranslation("help");
  // Socket events update the slice and not the list's cached pages, so prefer the slice's copy.
  const ticket = useSelector((state) => selectTicket(state, listedTicket.id)) ?? listedTicket;
  const isUnread = useSelector(selectUnreadTicketIds).includes(ticket.id);
  const lastReply = ticket.replies.at(-1);

  return (
    <Card variant={isUnread ? "selected" : "outlined"} onPress={onPress}>
      <Row justify="space-between">
        <TicketBadges ticket={ticket} isUnread={isUnread} />
        <Text variant="caption">{formatDay(ticket.createdAt, nowMs)}</Text>
      </Row>
      <Column gap="tiny">
        <Text variant="label" numberOfLines={2}>
          {isolateText(getTicketText(ticket))}
        </Text>
        {lastReply && (
          <Text variant="secondary" numberOfLines={2}>
            {t("tickets.lastReply", { reply: lastReply.body })}
          </Text>
        )}
      </Column>
    </Card>
  );
}
