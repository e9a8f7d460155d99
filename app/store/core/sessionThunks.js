import { api } from "../../api/generated/endpoints";
import { sendMutation } from "../requests";
import { selectUser, sessionEnded, sessionStarted } from "./sessionSlice";

export function startSession({ token, user }) {
  return async (dispatch, _getState, { services, connection }) => {
    await services.tokenStorage.saveToken(token);
    dispatch(sessionStarted(user));
    connection.setToken(token);
  };
}

export function restoreSession() {
  return async (dispatch, getState, { services, connection }) => {
    // A token that the keystore can no longer decrypt is as good as none.
    const token = await services.tokenStorage.loadToken().catch(() => null);
    if (!token) return dispatch(endSession());
    dispatch(sessionStarted(selectUser(getState())));
    connection.setToken(token);
  };
}

/** Removes the token and all of the user's data from the phone. */
export function endSession() {
  return async (dispatch, _getState, { services, connection, flushStorage }) => {
    connection.setToken(null);
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    await Promise.all([services.tokenStorage.clearToken(), flushStorage()]);
  };
}

/** Revokes the token if the server is reachable, and clears the phone in any case. */
export function signOut() {
  return async (dispatch) => {
    await dispatch(sendMutation(api.endpoints.signOut));
    await dispatch(endSession());
  };
}
