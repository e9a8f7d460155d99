import { useTranslation } from "react-i18next";
import Row from "../../../components/layout/Row";
import Badge from "../../../components/status/Badge";
import { getTicketStatus } from "./tickets";

const STATUS_TONES = {
  waiting: "warning",
  unread: "brand",
  answered: "success",
  closed: "neutral",
};

export default function TicketBadges({ ticket, isUnread }) {
  const { t } = useTranslation("help");
  const status = isUnread ? "unread" : getTicketStatus(ticket);
  return (
    <Row gap="small">
      <Badge title={t(`tickets.status.${status}`)} tone={STATUS_TONES[status]} />
      {ticket.isUrgent && <Badge title={t("tickets.urgent")} tone="danger" />}
    </Row>
  );
}
