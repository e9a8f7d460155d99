import { api } from "../../api/generated/endpoints";
import { sendMutation } from "../requests";
import { selectUser, sessionEnded, sessionStarted } from "./sessionSlice";

export function startSession({ token, user }) {
  return async (dispatch, _getState, { services, connection }) => {
    // The sign-in code is spent, so without a working keystore the session lasts until the app closes.
    await services.tokenStorage.saveToken(token).catch(console.error);
    dispatch(sessionStarted(user));
    connection.setToken(token);
  };
}

/** Rejects when the keystore fails, which can be temporary and must not erase unsent work. */
export function restoreSession() {
  return async (dispatch, getState, { services, connection }) => {
    const token = await services.tokenStorage.loadToken();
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
