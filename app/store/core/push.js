import { createSlice } from "@reduxjs/toolkit";
import { api } from "../../api/generated/endpoints";
import { sendMutation } from "../requests";

/** `sentToken` is the push token that this session has registered, or is registering. */
export const pushSlice = createSlice({
  name: "push",
  initialState: { sentToken: null },
  reducers: {
    registrationStarted: (_state, { payload: token }) => ({ sentToken: token }),
    registrationFailed: () => ({ sentToken: null }),
  },
});

const { registrationStarted, registrationFailed } = pushSlice.actions;

export function registerPushToken() {
  return async (dispatch, getState, { services }) => {
    const token = await services.notifications.getPushToken();
    if (!token || token === pushSlice.selectSlice(getState()).sentToken) return;
    dispatch(registrationStarted(token));
    const { error } = await dispatch(
      sendMutation(api.endpoints.registerPushToken, { body: { token } }),
    );
    if (error) dispatch(registrationFailed());
  };
}

/** Shows the system prompt, and resolves to whether notifications are allowed. */
export function requestPushPermission() {
  return async (dispatch, _getState, { services }) => {
    const isGranted = await services.notifications.requestPermission();
    if (isGranted) await dispatch(registerPushToken());
    return isGranted;
  };
}
