import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { ReservationState } from "../../../api/generated/enums";
import { PAGED_LISTS } from "../../../api/generated/pagedLists";
import { VoucherIllustration } from "../../../components/art/rewardIllustrations";
import Button from "../../../components/buttons/Button";
import PagedList from "../../../components/lists/PagedList";
import Screen from "../../../components/screen/Screen";
import EmptyState from "../../../components/status/EmptyState";
import { usePagedList } from "../../../hooks/usePagedList";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectReservation } from "../../../store/rewards/reservationsSlice";
import { formatDate, formatDay } from "../../../utils/dates";
import { isolateText } from "../../../utils/text";
import { getReservationState } from "../rewardRules";
import ActiveReservations from "./ActiveReservations";
import ReservationSummary from "./ReservationSummary";

function ReservationRow({ listedReservation, nowMs, onPress }) {
  const { t } = useTranslation("rewards");
  // Socket events update the slice and not the list's cached pages, so prefer the slice's copy.
  const reservation =
    useSelector((state) => selectReservation(state, listedReservation.id)) ?? listedReservation;
  const state = getReservationState(reservation, nowMs);
  const dateText =
    state === ReservationState.RESERVED
      ? t("reservation.collectBy", { date: formatDate(reservation.expiresAt) })
      : formatDay(reservation.collectedAt ?? reservation.createdAt, nowMs);

  return (
    <ReservationSummary
      reservation={reservation}
      state={state}
      subtitle={`${dateText}\n${isolateText(reservation.store.name)}`}
      onPress={onPress}
    />
  );
}

export default function ReservationListScreen({ navigation }) {
  const { t } = useTranslation("rewards");
  const nowMs = useServerNow();
  const reservations = usePagedList(PAGED_LISTS.listReservations);

  return (
    <Screen header={{ title: t("reservations.title") }} isScrollable={false}>
      <PagedList
        list={reservations}
        hasDividers
        ListHeaderComponent={reservations.isError && !reservations.items && <ActiveReservations />}
        renderItem={({ item }) => (
          <ReservationRow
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
