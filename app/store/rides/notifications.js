/** Local notifications about an active ride, for a user who is in another app. */
import { RideState, Role } from "../../api/generated/enums";
import { getCounterpartName } from "../../utils/rideText";
import { selectLastUnreadMessage } from "../chat/chatSlice";
import { notifyInBackground } from "../core/localNotifications";
import { selectActiveRide } from "./ridesSlice";
import { getStageText, selectUnconfirmedArrivalMeters } from "./stageText";

const NOTIFIED_STATES = [RideState.ACCEPTED, RideState.ARRIVING];

/** The listener effect for received and listed messages. */
export function notifyNewMessages(_action, { dispatch, getState, getOriginalState }) {
  for (const role of [Role.RIDER, Role.DRIVER]) {
    const ride = selectActiveRide(getState(), role);
    const message = ride && selectLastUnreadMessage(getState(), ride.id);
    if (!message || message.id === selectLastUnreadMessage(getOriginalState(), ride.id)?.id)
      continue;
    dispatch(
      notifyInBackground({
        id: `chat-${ride.id}`,
        title: getCounterpartName(ride),
        body: message.body,
        data: { type: "chat", rideId: ride.id },
      }),
    );
  }
}

/** The listener effect for a change of the state of the rider's active ride. */
export function notifyRiderOfProgress(_action, { dispatch, getState }) {
  const ride = selectActiveRide(getState(), Role.RIDER);
  if (!NOTIFIED_STATES.includes(ride?.state)) return;
  const { title, subtitle } = getStageText(ride, selectUnconfirmedArrivalMeters(getState(), ride));
  dispatch(notifyInBackground({ id: ride.id, title, body: subtitle }));
}
