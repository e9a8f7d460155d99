import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "../locales/i18n";

const HORN_SOURCE = require("../../assets/horn.wav");

// Android takes a notification's sound from its channel, and iOS from its content.
const CHANNELS = {
  requests: {
    importance: Notifications.AndroidImportance.MAX,
    sound: "horn.wav",
    // The alarm stream is not muted with the ringer.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    vibrationPattern: [0, 400, 200, 400],
  },
  updates: { importance: Notifications.AndroidImportance.HIGH },
};

async function createChannel(channelId) {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(channelId, {
    ...CHANNELS[channelId],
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
  return Notifications.getDevicePushTokenAsync().then(
    (token) => token.data,
    () => null,
  );
}

/** `channelId` is a key of CHANNELS. */
export async function showNotification({ id, channelId, title, body }) {
  await createChannel(channelId);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: CHANNELS[channelId].sound ?? true },
    trigger: { channelId },
  });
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
    // The next subscriber would receive the same tap again.
    Notifications.clearLastNotificationResponse();
    onTap(notification.request.content.data ?? {});
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

/** Repeats the horn, also in silent mode. Resolves to the function that stops it. */
export async function startHorn() {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
  const player = createAudioPlayer(HORN_SOURCE);
  player.loop = true;
  player.play();
  return () => {
    player.pause();
    player.remove();
    player.release();
  };
}
