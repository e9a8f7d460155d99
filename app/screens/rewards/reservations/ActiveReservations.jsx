import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { ReservationState } from "../../../api/generated/enums";
import Card from "../../../components/layout/Card";
import LinkRow from "../../../components/lists/LinkRow";
import RowList from "../../../components/lists/RowList";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectActiveReservations } from "../../../store/rewards/reservationsSlice";
import { formatDate } from "../../../utils/dates";
import { getLocalizedText } from "../../../utils/format";
import { getReservationState } from "../rewardRules";

/** A link to the QR code of each stored reservation that can be collected, also offline. */
export default function ActiveReservations() {
  const { t } = useTranslation("rewards");
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const reservations = useSelector(selectActiveReservations).filter(
    (reservation) => getReservationState(reservation, nowMs) === ReservationState.RESERVED,
  );
  if (reservations.length === 0) return null;

  return (
    <Card variant="panel">
      <RowList>
        {reservations.map(({ id: reservationId, gift, expiresAt }) => (
          <LinkRow
            key={reservationId}
            icon="qr-code"
            tone="surface"
            title={t("reservation.waiting", { gift: getLocalizedText(gift.name) })}
            subtitle={t("reservation.collectBy", { date: formatDate(expiresAt) })}
            onPress={() => navigation.navigate("Reservation", { reservationId })}
          />
        ))}
      </RowList>
    </Card>
  );
}
