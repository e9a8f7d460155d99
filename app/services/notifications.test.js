import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import {
  showScheduledNotification,
  getPushToken,
  requestPermission,
  showNotification,
  subscribeToTaps,
} from "./notifications";

jest.mock("expo-audio", () => ({}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6, MAX: 7 },
  AndroidAudioUsage: { ALARM: 4 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  setNotificationHandler: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: "device-token" })),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
const REQUEST = { id: "offer-1", channelId: "requests", title: "New ride request", body: "Hamra" };
const TAP_RESPONSE = { notification: { request: { content: { data: { type: "chat" } } } } };

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
});

test.each([
  { granted: true, canAskAgain: true, promptCount: 0, expected: true },
  { granted: false, canAskAgain: true, promptCount: 1, expected: true },
  { granted: false, canAskAgain: false, promptCount: 0, expected: false },
])(
  "granted=$granted and canAskAgain=$canAskAgain lead to $promptCount prompts",
  async ({ promptCount, expected, ...permission }) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    expect(await requestPermission()).toBe(expected);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(promptCount);
  },
);

test("the push token is the device's", async () => {
  expect(await getPushToken()).toBe("device-token");
});

test("there is no push token without the permission", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await getPushToken()).toBeNull();
});

test("there is no push token in a build without push credentials", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("No FirebaseApp"));

  expect(await getPushToken()).toBeNull();
});

test("a request's notification sounds the horn at once", async () => {
  await showNotification(REQUEST);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: "offer-1",
    content: { title: "New ride request", body: "Hamra", sound: "horn.wav" },
    trigger: { channelId: "requests" },
  });
});

test("a request's notification is time-sensitive", async () => {
  await showNotification(REQUEST);

  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(content.interruptionLevel).toBe("timeSensitive");
});

test("only Android gets a channel for pushes with its push token", async () => {
  await getPushToken();

  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ android: [["updates", { importance: 6 }]], ios: [] }),
  );
});

test("only Android gets a channel with the horn", async () => {
  await showNotification(REQUEST);

  const channel = { name: "Ride and delivery requests", sound: "horn.wav", importance: 7 };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ android: [["requests", channel]], ios: [] }),
  );
});

test("a tap reports its notification's data", () => {
  const onTap = jest.fn();
  subscribeToTaps(onTap);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP_RESPONSE);

  expect(onTap.mock.calls).toEqual([[{ type: "chat" }]]);
});

test("the tap that launched the app is reported on subscription", () => {
  const onTap = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

  subscribeToTaps(onTap);

  expect(onTap.mock.calls).toEqual([[{ type: "chat" }]]);
});

test("a reported tap is cleared", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

  subscribeToTaps(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test.each([
  ["background", true],
  ["active", false],
])("in the %s state, the handler's decision to show is %s", async (appState, expected) => {
  AppState.currentState = appState;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: expected,
    shouldPlaySound: expected,
  });
});

test("a delayed notification has a time interval trigger", async () => {
  await showNotification({ ...REQUEST, delaySeconds: 300 });

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ channelId: "requests", type: "timeInterval", seconds: 300 });
});

test("expediting shows a scheduled notification with its stored text", async () => {
  const request = { identifier: "warning", content: { title: "توقف", body: "افتح التطبيق" } };
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);

  await showScheduledNotification("warning");

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([[request]]);
});

test("expediting a cancelled notification shows nothing", async () => {
  await showScheduledNotification("warning");

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
