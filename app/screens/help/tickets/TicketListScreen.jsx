import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { PAGED_LISTS } from "../../../api/generated/pagedLists";
import { MailIllustration } from "../../../components/art/supportIllustrations";
import Button from "../../../components/buttons/Button";
import Touchable from "../../../components/buttons/Touchable";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import PagedList from "../../../components/lists/PagedList";
import Screen from "../../../components/screen/Screen";
import EmptyState from "../../../components/status/EmptyState";
import Text from "../../../components/text/Text";
import { usePagedList } from "../../../hooks/usePagedList";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectTicket } from "../../../store/support/ticketsSlice";
import { formatDay } from "../../../utils/dates";
import { isolateText } from "../../../utils/text";
import TicketBadges from "./TicketBadges";
import { getTicketText } from "./tickets";

function TicketRow({ listedTicket, nowMs, onPress }) {
  const { t } = useTranslation("help");
  // Socket events update the slice and not the list's cached pages, so prefer the slice's copy.
  const ticket = useSelector((state) => selectTicket(state, listedTicket.id)) ?? listedTicket;
  const isUnread = ticket.unreadReplyCount > 0;
  const lastReply = ticket.replies.at(-1);

  return (
    <Touchable onPress={onPress}>
      <Column gap="tiny">
        <Row justify="space-between">
          <TicketBadges ticket={ticket} isUnread={isUnread} />
          <Text variant="caption">{formatDay(ticket.createdAt, nowMs)}</Text>
        </Row>
        <Text variant="label" numberOfLines={2}>
          {isolateText(getTicketText(ticket))}
        </Text>
        {lastReply && (
          <Text variant="secondary" numberOfLines={2}>
            {t(lastReply.isFromUser ? "tickets.ownLastReply" : "tickets.lastReply", {
              reply: lastReply.body,
            })}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

export default function TicketListScreen({ navigation }) {
  const { t } = useTranslation("help");
  const tickets = usePagedList(PAGED_LISTS.listTickets);
  const nowMs = useServerNow();

  return (
    <Screen
      header={{ title: t("tickets.title") }}
      isScrollable={false}
      footer={<Button title={t("tickets.new")} onPress={() => navigation.navigate("NewTicket")} />}
    >
      <PagedList
        list={tickets}
        hasDividers
        renderItem={({ item }) => (
          <TicketRow
            listedTicket={item}
            nowMs={nowMs}
            onPress={() => navigation.navigate("Ticket", { ticketId: item.id })}
          />
        )}
        emptyState={
          <EmptyState
            illustration={<MailIllustration />}
            title={t("tickets.emptyTitle")}
            message={t("tickets.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
