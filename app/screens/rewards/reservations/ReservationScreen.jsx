import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useGetReservationQuery } from "../../../api/generated/endpoints";
import { ReservationState } from "../../../api/generated/enums";
import Button from "../../../components/buttons/Button";
import DoubleTapGuard from "../../../components/buttons/DoubleTapGuard";
import Screen from "../../../components/screen/Screen";
import QueryContent from "../../../components/status/QueryContent";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectReservation } from "../../../store/rewards/reservationsSlice";
import { getReservationState } from "../rewardRules";
import CancelReservationButton from "./CancelReservationButton";
import ReservationTicket from "./ReservationTicket";

export default function ReservationScreen({ navigation, route }) {
  const { t } = useTranslation("rewards");
  const { reservationId } = route.params;
  const nowMs = useServerNow();
  const reservation = useSelector((state) => selectReservation(state, reservationId));
  const reservationQuery = useGetReservationQuery(
    { reservationId },
    { skip: Boolean(reservation) },
  );
  const state = reservation && getReservationState(reservation, nowMs);

  const footer =
    state === ReservationState.RESERVED ? (
      <CancelReservationButton reservation={reservation} />
    ) : (
      <Button title={t("common:actions.done")} onPress={navigation.goBack} />
    );

  return (
    <Screen
      header={{ title: t("reservation.title") }}
      background="panel"
      footer={reservation && <DoubleTapGuard>{footer}</DoubleTapGuard>}
    >
      <QueryContent query={{ ...reservationQuery, currentData: reservation }}>
        {() => <ReservationTicket reservation={reservation} state={state} />}
      </QueryContent>
    </Screen>
  );
}
