import { selectHasUnsentInput } from "../../store/application/applicationSlice";
import { selectNextQueuedMessage } from "../../store/chat/chatSlice";
import { selectCurrentDelivery } from "../../store/deliveries/deliveriesSlice";
import { selectPendingCompletion } from "../../store/driver/driverSlice";
import { selectActiveRide } from "../../store/rider/ridesSlice";

const WARNING_SELECTORS = {
  activeJob: (state) =>
    selectActiveRide(state, "rider") ??
    selectActiveRide(state, "driver") ??
    selectCurrentDelivery(state),
  unsentCompletion: selectPendingCompletion,
  unsentMessages: selectNextQueuedMessage,
  unsentApplication: selectHasUnsentInput,
};

/** Returns the keys of `signOut.warnings` that say what signing out would interrupt or lose. */
export function selectSignOutWarnings(state) {
  return Object.keys(WARNING_SELECTORS).filter((name) => WARNING_SELECTORS[name](state));
}
