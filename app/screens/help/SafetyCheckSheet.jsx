import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { Role } from "../../api/generated/enums";
import Button from "../../components/buttons/Button";
import DoubleTapGuard from "../../components/buttons/DoubleTapGuard";
import Column from "../../components/layout/Column";
import ModalSheet from "../../components/overlays/ModalSheet";
import Text from "../../components/text/Text";
import { useOpenSos } from "../../hooks/useOpenSos";
import { selectActiveRide } from "../../store/rides/ridesSlice";
import { queueAlert } from "../../store/support/alertQueue";
import { selectActiveAlert } from "../../store/support/alerts";
import { safetyCheckAnswered, selectAnsweredSafetyCheckAt } from "../../store/support/safetySlice";

function selectRideToCheck(state) {
  const ride = selectActiveRide(state, Role.RIDER);
  if (!ride?.safetyCheckAt || ride.droppedOffAt || selectActiveAlert(state)) return null;
  return ride.safetyCheckAt === selectAnsweredSafetyCheckAt(state) ? null : ride;
}

/** Asks the rider, on any screen, about a long stop or a departure from the route. */
export default function SafetyCheckSheet() {
  const { t } = useTranslation("help");
  const dispatch = useDispatch();
  const openSos = useOpenSos();
  const ride = useSelector(selectRideToCheck);
  if (!ride) return null;

  function closeSheet() {
    dispatch(safetyCheckAnswered(ride.safetyCheckAt));
  }

  function raiseAlert() {
    closeSheet();
    dispatch(queueAlert());
    openSos();
  }

  // The sheet opens by itself, possibly under a tap that was meant for the screen.
  const buttons = (
    <DoubleTapGuard>
      <Column gap="small">
        <Button title={t("alert.raise")} icon="shield" variant="danger" onPress={raiseAlert} />
        <Button title={t("safetyCheck.ok")} variant="secondary" onPress={closeSheet} />
      </Column>
    </DoubleTapGuard>
  );

  return (
    <ModalSheet title={t("safetyCheck.title")} footer={buttons} onClose={closeSheet}>
      <Text color="textSecondary">{t(`safetyCheck.reasons.${ride.safetyCheckReason}`)}</Text>
    </ModalSheet>
  );
}
