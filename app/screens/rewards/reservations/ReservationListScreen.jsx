import { useTranslation } from "react-i18next";
import { PAGED_LISTS } from "../../../api/generated/pagedLists";
import VoucherIllustration from "../../../components/art/VoucherIllustration";
import Button from "../../../components/buttons/Button";
import PagedList from "../../../components/lists/PagedList";
import Screen from "../../../components/screen/Screen";
import EmptyState from "../../../components/status/EmptyState";
import { usePagedList } from "../../../hooks/usePagedList";
import { useServerNow } from "../../../hooks/useServerNow";
import ActiveReservations from "./ActiveReservations";
import ReservationCard from "./ReservationCard";

export default function ReservationListScreen({ navigation }) {
  const { t } = useTranslation("rewards");
  const nowMs = useServerNow();
  const reservations = usePagedList(PAGED_LISTS.listReservations);

  return (
    <Screen header={{ title: t("reservations.title") }} background="panel" isScrollable={false}>
      <PagedList
        list={reservations}
        ListHeaderComponent={reservations.isError && !reservations.items && <ActiveReservations />}
        renderItem={({ item }) => (
          <ReservationCard
            listedReservation={item}
            nowMs={nowMs}
            onPress={() => navigation.navigate("Reservation", { reservationId: item.id })}
          />
        )}
        emptyState={
          <EmptyState
            illustration={<VoucherIllustration />}
            title={t("reservations.emptyTitle")}
            message={t("reservations.emptyMessage")}
          >
            <Button title={t("reservations.browse")} isCompact onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
