import { selectIsForeground } from "./connectionSlice";

/** Shows `{ id, title, body, data }` on the `updates` channel, unless the app is in the foreground. */
export function notifyInBackground(notification) {
  return (_dispatch, getState, { services }) => {
    if (selectIsForeground(getState())) return;
    services.notifications.showNotification({ ...notification, channelId: "updates" });
  };
}
