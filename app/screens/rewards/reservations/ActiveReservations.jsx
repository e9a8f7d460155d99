import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import Column from "../../../components/layout/Column";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectActiveReservations } from "../../../store/rewards/reservationsSlice";
import { getReservationState } from "../rewardRules";
import ReservationBanner from "./ReservationBanner";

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
