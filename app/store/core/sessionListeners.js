import { tokenRejected } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { showErrorToast } from "../../utils/toast";
import { endSession } from "./sessionThunks";

// The socket can report the token that one of these has revoked before their response arrives.
const REVOKING_ENDPOINTS = ["signOut", "deleteAccount"];

async function endRejectedSession(_action, { dispatch }) {
  const revokingRequest = dispatch(api.util.getRunningMutationsThunk()).find(({ arg }) =>
    REVOKING_ENDPOINTS.includes(arg.endpointName),
  );
  if (revokingRequest) await revokingRequest;
  else showErrorToast({ code: "unauthorized" });
  return dispatch(endSession());
}

export function registerSessionListeners(startListening) {
  startListening({ actionCreator: tokenRejected, effect: endRejectedSession });
}
