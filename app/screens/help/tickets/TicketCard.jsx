import { useTranslation } from "react-i18next";
import Card from "../../../components/Card";
import Column from "../../../components/Column";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import { formatDay } from "../../../utils/dates";
import { isolateText } from "../../../utils/text";
import TicketBadges from "./TicketBadges";
import { getTicketText } from "./tickets";

export default function TicketCard({ ticket, nowMs, onPress }) {
  const { t } = useTranslation("help");
  const lastReply = ticket.replies.at(-1);
  return (
    <Card onPress={onPress}>
      <Row justify="space-between">
        <TicketBadges ticket={ticket} />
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
