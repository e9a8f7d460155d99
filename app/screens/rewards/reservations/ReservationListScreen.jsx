import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { ReservationState } from "../../../api/generated/enums";
import { PAGED_LISTS } from "../../../api/generated/pagedLists";
import { VoucherIllustration } from "../../../components/art/rewardIllustrations";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import PagedList from "../../../components/lists/PagedList";
import Screen from "../../../components/screen/Screen";
import EmptyState from "../../../components/status/EmptyState";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { usePagedList } from "../../../hooks/usePagedList";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectReservation } from "../../../store/rewards/reservationsSlice";
import { formatDate, formatDay } from "../../../utils/dates";
import { getReservationState } from "../rewardRules";
import ActiveReservations from "./ActiveReservations";
import ReservationSummary from "./ReservationSummary";

function ReservationCard({ listedReservation, nowMs, onPress }) {
  const { t } = useTranslation("rewards");
  // Socket events update the slice and not the list's cached pages, so prefer the slice's copy.
  const reservation =
    useSelector((state) => selectReservation(state, listedReservation.id)) ?? listedReservation;
  const state = getReservationState(reservation, nowMs);

  return (
    <Card onPress={onPress}>
      <ReservationSummary reservation={reservation} state={state} />
      <Divider />
      <Row gap="small">
        <Icon name="storefront-outline" size={16} color="textSecondary" />
        <Column isFlexible>
          <Text variant="caption" numberOfLines={2}>
            {reservation.store.name}
          </Text>
        </Column>
        <Text variant="caption" weight="medium" color="text">
          {state === ReservationState.RESERVED
            ? t("reservation.collectBy", { date: formatDate(reservation.expiresAt) })
            : formatDay(reservation.collectedAt ?? reservation.createdAt, nowMs)}
        </Text>
      </Row>
    </Card>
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
