import { Role } from "../../api/generated/enums";
import { selectHasUnsentInput } from "../../store/application/applicationSlice";
import { selectNextQueuedMessage } from "../../store/chat/chatSlice";
import { selectPendingCompletion, selectStoreDebts } from "../../store/driver/driverSlice";
import { selectAssignedJob } from "../../store/driver/selectors";
import { selectActiveRide } from "../../store/rides/ridesSlice";
import { selectDraftBody } from "../../store/support/ticketsSlice";

const WARNING_SELECTORS = {
  activeJob: (state) => selectActiveRide(state, Role.RIDER) ?? selectAssignedJob(state),
  unsentCompletion: selectPendingCompletion,
  storeDebts: (state) => selectStoreDebts(state).length > 0,
  unsentMessages: (state) => selectNextQueuedMessage(state) || selectDraftBody(state).trim(),
  unsentApplication: selectHasUnsentInput,
};

/** Returns the keys of `signOut.warnings` that say what signing out would interrupt or lose. */
export function selectSignOutWarnings(state) {
  return Object.keys(WARNING_SELECTORS).filter((name) => WARNING_SELECTORS[name](state));
}
