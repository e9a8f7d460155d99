import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { i18n } from "../locales/i18n";

export { startHorn } from "./horn";

const HORN_SOUND = "horn.wav";

// Android takes a notification's sound and urgency from its channel, and iOS from its content.
const CHANNELS = {
  requests: {
    androidOptions: {
      importance: Notifications.AndroidImportance.MAX,
      sound: HORN_SOUND,
      // The alarm stream is not muted with the ringer.
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      vibrationPattern: [0, 400, 200, 400],
    },
    // Below `timeSensitive`, an iOS Focus or scheduled summary delays it past the offer's expiry.
    content: { sound: HORN_SOUND, interruptionLevel: "timeSensitive" },
  },
  updates: {
    androidOptions: { importance: Notifications.AndroidImportance.HIGH },
    content: { sound: true },
  },
};

// Without a handler, expo-notifications discards a notification while it considers the app to be in
// the foreground, which on Android lasts for a moment after the user has left the app.
Notifications.setNotificationHandler({
  async handleNotification() {
    const shouldShow = AppState.currentState !== "active";
    return {
      shouldShowBanner: shouldShow,
      shouldShowList: shouldShow,
      shouldPlaySound: shouldShow,
      shouldSetBadge: false,
    };
  },
});

async function createChannel(channelId) {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(channelId, {
    ...CHANNELS[channelId].androidOptions,
    name: i18n.t(`driver:notifications.channels.${channelId}`),
  });
}

/** Shows the system prompt if it can still be shown. Resolves to whether permission is granted. */
export async function requestPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  // Android 13 prompts only for an app that has a channel.
  await createChannel("updates");
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Resolves to null without the permission, and in a build that has no push credentials. */
export async function getPushToken() {
  if (!(await Notifications.getPermissionsAsync()).granted) return null;
  // A push arrives on this channel, which app.config.js names as the default.
  await createChannel("updates");
  return Notifications.getDevicePushTokenAsync().then(
    (token) => token.data,
    () => null,
  );
}

/** `channelId` is a key of CHANNELS, and a tap passes `data` to the subscribeToTaps callback. */
export async function showNotification({ id, channelId, title, body, data = {}, delaySeconds }) {
  await createChannel(channelId);
  const { TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, ...CHANNELS[channelId].content },
    trigger: delaySeconds
      ? { channelId, type: TIME_INTERVAL, seconds: delaySeconds }
      : { channelId },
  });
}

/** Shows the delayed notification `id` now, as an update. Does nothing if it is not scheduled. */
export async function showScheduledNotification(id) {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const content = requests.find(({ identifier }) => identifier === id)?.content;
  if (!content) return;
  await cancelNotification(id);
  await showNotification({ id, channelId: "updates", title: content.title, body: content.body });
}

/** Removes the notification `id`, whether it is still scheduled or already shown. */
export async function cancelNotification(id) {
  await Notifications.cancelScheduledNotificationAsync(id);
  await dismissNotification(id);
}

export function dismissNotification(id) {
  return Notifications.dismissNotificationAsync(id);
}

export function dismissAllNotifications() {
  return Notifications.dismissAllNotificationsAsync();
}

/**
 * Calls `onTap` with the `data` of each tapped notification, starting with the one that launched
 * the app. Returns the unsubscribe function.
 */
export function subscribeToTaps(onTap) {
  function reportTap({ notification }) {
    // Otherwise getLastNotificationResponse returns the same tap to the next subscriber.
    Notifications.clearLastNotificationResponse();
    onTap(notification.request.content.data ?? {});
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}
