import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { ReservationState } from "../../../api/generated/enums";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { selectReservation } from "../../../store/rewards/reservationsSlice";
import { formatDate, formatDay } from "../../../utils/dates";
import { getReservationState } from "../rewardRules";
import ReservationSummary from "./ReservationSummary";

export default function ReservationCard({ listedReservation, nowMs, onPress }) {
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
