/** Local notifications about an active ride, for a user who is in another app. */
import { RideState, Role } from "../../api/generated/enums";
import { getCounterpartName } from "../../utils/rideText";
import { selectLastUnreadMessage } from "../chat/chatSlice";
import { selectIsForeground } from "../core/connectionSlice";
import { selectActiveRide } from "./ridesSlice";
import { getStageText, selectUnconfirmedArrivalMeters } from "./stageText";

const NOTIFIED_STATES = [RideState.ACCEPTED, RideState.ARRIVING];

/** The listener effect for received and listed messages. */
export function notifyNewMessages(_action, { getState, getOriginalState, extra }) {
  if (selectIsForeground(getState())) return;
  for (const role of [Role.RIDER, Role.DRIVER]) {
    const ride = selectActiveRide(getState(), role);
    const message = ride && selectLastUnreadMessage(getState(), ride.id);
    if (!message || message.id === selectLastUnreadMessage(getOriginalState(), ride.id)?.id)
      continue;
    extra.services.notifications.showNotification({
      id: `chat-${ride.id}`,
      channelId: "updates",
      title: getCounterpartName(ride),
      body: message.body,
      data: { type: "chat", rideId: ride.id },
    });
  }
}

/** The listener effect for a change of the state of the rider's active ride. */
export function notifyRiderOfProgress(_action, { getState, extra }) {
  const ride = selectActiveRide(getState(), Role.RIDER);
  if (selectIsForeground(getState()) || !NOTIFIED_STATES.includes(ride?.state)) return;
  const { title, subtitle } = getStageText(ride, selectUnconfirmedArrivalMeters(getState(), ride));
  extra.services.notifications.showNotification({
    id: ride.id,
    channelId: "updates",
    title,
    body: subtitle,
  });
}
