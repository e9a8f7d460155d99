import { useTranslation } from "react-i18next";
import { PAGED_LISTS } from "../../../api/generated/pagedLists";
import MailIllustration from "../../../components/art/MailIllustration";
import Button from "../../../components/buttons/Button";
import PagedList from "../../../components/lists/PagedList";
import Screen from "../../../components/screen/Screen";
import EmptyState from "../../../components/status/EmptyState";
import { usePagedList } from "../../../hooks/usePagedList";
import { useServerNow } from "../../../hooks/useServerNow";
import TicketCard from "./TicketCard";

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
        renderItem={({ item }) => (
          <TicketCard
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
