import { tokenRejected } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { showErrorToast } from "../../utils/toast";
import { endSession } from "./sessionThunks";

// The socket can report the token that one of these has revoked before their response arrives.
const REVOKING_ENDPOINTS = ["signOut", "deleteAccount"];

function endRejectedSession(_action, { dispatch }) {
  const isRequestedByUser = dispatch(api.util.getRunningMutationsThunk()).some(({ arg }) =>
    REVOKING_ENDPOINTS.includes(arg.endpointName),
  );
  if (!isRequestedByUser) showErrorToast({ code: "unauthorized" });
  return dispatch(endSession());
}

export function registerSessionListeners(startListening) {
  startListening({ actionCreator: tokenRejected, effect: endRejectedSession });
}
