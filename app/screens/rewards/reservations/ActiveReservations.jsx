import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { useServerNow } from "../../../hooks/useServerNow";
import { useTheme } from "../../../hooks/useTheme";
import { selectActiveReservations } from "../../../store/rewards/reservationsSlice";
import { formatDate } from "../../../utils/dates";
import { getLocalizedText } from "../../../utils/format";
import { getReservationState } from "../rewardRules";

/** A shortcut to the QR code of a reservation that can be collected. */
function ReservationBanner({ reservation, onPress }) {
  const { t } = useTranslation("rewards");
  const { colors } = useTheme();
  return (
    <Card variant="panel" onPress={onPress} style={{ backgroundColor: colors.surfaceInverse }}>
      <Row>
        <Icon name="qr-code" size={28} color="brand" />
        <Column isFlexible>
          <Text variant="label" color="textInverse" numberOfLines={2}>
            {t("reservation.waiting", { gift: getLocalizedText(reservation.gift.name) })}
          </Text>
          <Text variant="caption" color="textInverseSecondary">
            {t("reservation.collectBy", { date: formatDate(reservation.expiresAt) })}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={20} color="textInverse" />
      </Row>
    </Card>
  );
}

/** A banner for each stored reservation that can be collected. It needs no connection. */
export default function ActiveReservations() {
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const reservations = useSelector(selectActiveReservations).filter(
    (reservation) => getReservationState(reservation, nowMs) === "reserved",
  );
  if (reservations.length === 0) return null;

  return (
    <Column gap="small">
      {reservations.map((reservation) => (
        <ReservationBanner
          key={reservation.id}
          reservation={reservation}
          onPress={() => navigation.navigate("Reservation", { reservationId: reservation.id })}
        />
      ))}
    </Column>
  );
}
