import { api } from "../../api/generated/endpoints";
import { dispatchResponse } from "../requests";
import { uploadLanguage } from "./languageThunks";
import { registerPushToken } from "./push";
import { selectUser, userReceived } from "./sessionSlice";

/** @param {import("../../api/generated/types").User} user */
function receiveUser(user) {
  return (dispatch, getState) => {
    const previousUser = selectUser(getState());
    dispatch(userReceived(user));
    if (previousUser && previousUser.pointsBalance !== selectUser(getState()).pointsBalance) {
      dispatch(api.util.invalidateTags(["points"]));
    }
  };
}

/** The server also sends `user:update` when it moves counter staff to another store. */
export function receiveUserEvent(user) {
  return (dispatch) => {
    dispatch(receiveUser(user));
    dispatch(api.util.invalidateTags(["stores"]));
  };
}

/**
 * getProfile runs at launch, on reconnection and on return to the foreground, so its response also
 * retries the uploads of the language and the push token.
 */
function receiveProfile(user) {
  return (dispatch) => {
    dispatch(receiveUser(user));
    dispatch(uploadLanguage());
    return dispatch(registerPushToken());
  };
}

export const ACCOUNT_ENDPOINTS = {
  // The subject omits the code, which must not be stored. A lookup would need a session.
  verifyCode: { extraOptions: { getSubject: () => "", skipLookup: true } },
  // After a lost response, the 401 of getProfile's refetch tells that the account was deleted.
  deleteAccount: { invalidatesTags: (_result, error) => (error ? ["accounts"] : []) },
  getProfile: { onQueryStarted: dispatchResponse(receiveProfile) },
  changePhone: { onQueryStarted: dispatchResponse(receiveUser) },
  registerUser: { onQueryStarted: dispatchResponse(receiveUser) },
  updateProfile: { onQueryStarted: dispatchResponse(receiveUser) },
};
