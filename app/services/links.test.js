import * as Linking from "expo-linking";
import * as Sms from "expo-sms";
import { Platform, Share } from "react-native";
import { showErrorToast } from "../utils/toast";
import {
  composeSms,
  composeWhatsAppMessage,
  openDialer,
  openDirections,
  openLocationSettings,
  shareText,
  subscribeToGeoUris,
} from "./links";

jest.mock("expo-linking", () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
  sendIntent: jest.fn(async () => {}),
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock("expo-sms", () => ({ sendSMSAsync: jest.fn(async () => ({ result: "unknown" })) }));
jest.mock("../utils/toast");

test("the dialer opens with the number", async () => {
  await openDialer("140");

  expect(Linking.openURL).toHaveBeenLastCalledWith("tel:140");
});

test("WhatsApp opens the number's chat with the message", async () => {
  await composeWhatsAppMessage("+96170123456", "Bread & kaak");

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    "whatsapp://send?phone=96170123456&text=Bread%20%26%20kaak",
  );
});

test("without WhatsApp, the message opens as an SMS", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No activity found"));

  await composeWhatsAppMessage("+96170123456", "Hello");

  expect(Sms.sendSMSAsync).toHaveBeenLastCalledWith(["+96170123456"], "Hello");
});

test("directions open through Google Maps' universal link", async () => {
  await openDirections({ lat: 33.9, lng: 35.5 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    "https://www.google.com/maps/dir/?api=1&destination=33.9%2C35.5&travelmode=driving",
  );
});

test("a missing maps app is reported", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No activity found"));

  await openDirections({ lat: 33.9, lng: 35.5 });

  expect(showErrorToast).toHaveBeenCalledWith({ code: "cannot_open_link" });
});

test("location settings are the phone's switch on Android and the app's page on iOS", async () => {
  await openLocationSettings();

  expect({
    intents: Linking.sendIntent.mock.calls.flat(),
    appSettingsCount: Linking.openSettings.mock.calls.length,
  }).toEqual(
    Platform.select({
      android: { intents: ["android.settings.LOCATION_SOURCE_SETTINGS"], appSettingsCount: 0 },
      ios: { intents: [], appSettingsCount: 1 },
    }),
  );
});

test("text goes to the system share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});

  await shareText("Follow my trip");

  expect(share).toHaveBeenCalledWith({ message: "Follow my trip" });
});

test("a device that cannot send texts is reported", async () => {
  Sms.sendSMSAsync.mockRejectedValueOnce(new Error("SMS service not available"));

  await composeSms(["+9613123456"], "I need help.");

  expect(showErrorToast).toHaveBeenLastCalledWith({ code: "cannot_open_link" });
});

test("a geo: URI that launched the app is delivered and cleared", () => {
  const listener = jest.fn();
  Linking.getLinkingURL.mockReturnValueOnce("geo:33.9,35.5");

  subscribeToGeoUris(listener);

  expect(listener.mock.calls).toEqual([["geo:33.9,35.5"]]);
  expect(Linking.clearInitialURL).toHaveBeenCalled();
});

test("of the URLs that reach a running app, only geo: URIs are delivered", () => {
  const listener = jest.fn();
  subscribeToGeoUris(listener);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  for (const url of ["zammour://", "geo:33.9,35.5"]) emitUrl({ url });

  expect(listener.mock.calls).toEqual([["geo:33.9,35.5"]]);
});
