import { api } from "../../api/generated/endpoints";
import { i18n } from "../../locales/i18n";
import { playHaptic } from "../../services/haptics";
import { formatFare, getLocalizedText } from "../../utils/format";
import { showToast } from "../../utils/toast";
import { selectIsForeground } from "../core/connectionSlice";
import { notifyInBackground } from "../core/localNotifications";
import { sendMutation } from "../requests";
import { selectRide } from "../rides/ridesSlice";
import { tripResumed } from "./driverSlice";
import { selectCurrentJob, selectIsDropoffUnconfirmed } from "./selectors";

function alertDriver(ride, { dispatch, getState }) {
  const body = i18n.t("ride:destinationChange.alert", {
    destination: getLocalizedText(ride.destinationName),
    amount: formatFare(ride.estFareLbp, ride.lbpPerUsd),
  });
  playHaptic("warning");
  if (selectIsForeground(getState())) showToast("info", body);
  const title = i18n.t("ride:destinationChange.changed");
  dispatch(notifyInBackground({ id: ride.id, title, body }));
}

/**
 * The listener effect for rideReceived. It alerts the driver to a new destination, and acknowledges
 * it. A ride that was completed on this phone keeps the estimate that the driver collected.
 */
export function handleDestinationChange(_action, listenerApi) {
  const { dispatch, getState, getOriginalState } = listenerApi;
  const ride = selectCurrentJob(getState());
  if (!ride?.destinationChangeCount) return;
  const { id: rideId, destinationChangeCount, acknowledgedChangeCount } = ride;
  const previousCount = selectRide(getOriginalState(), rideId)?.destinationChangeCount ?? 0;
  if (destinationChangeCount > previousCount) {
    alertDriver(ride, listenerApi);
    // After an offline Arrived, the driver would collect the new estimate without driving there.
    if (!selectIsDropoffUnconfirmed(getState())) dispatch(tripResumed());
  }
  if (destinationChangeCount > acknowledgedChangeCount) {
    const body = { destinationChangeCount };
    dispatch(sendMutation(api.endpoints.acknowledgeDestination, { rideId, body }));
  }
}
