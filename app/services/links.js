import * as Linking from "expo-linking";
import * as Sms from "expo-sms";
import { Platform, Share } from "react-native";
import { showErrorToast } from "../utils/toast";

function reportFailure() {
  showErrorToast({ code: "cannot_open_link" });
}

export function openDialer(phone) {
  return Linking.openURL(`tel:${phone}`).catch(reportFailure);
}

/** Opens the WhatsApp chat of the E.164 `phone`, or an SMS if WhatsApp is not installed. */
export function composeWhatsAppMessage(phone, message) {
  const url = `whatsapp://send?phone=${phone.slice(1)}&text=${encodeURIComponent(message)}`;
  return Linking.openURL(url).catch(() => composeSms([phone], message));
}

/**
 * Opens directions to `{ lat, lng }` in Google Maps, or in the browser if it is not installed.
 * Apple Maps reportedly has no directions in Lebanon.
 */
export function openDirections({ lat, lng }) {
  const url = `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=driving`;
  return Linking.openURL(url).catch(reportFailure);
}

/** Calls `listener` once with each `geo:` URI that opens the app. Returns the unsubscriber. */
export function subscribeToGeoUris(listener) {
  return subscribeToUrls((url) => {
    if (!url.startsWith("geo:")) return;
    // Otherwise the next subscriber would receive `url` again.
    Linking.clearInitialURL();
    listener(url);
  });
}

export function openUrl(url) {
  return Linking.openURL(url).catch(reportFailure);
}

/** Calls `listener` with the URL that launched the app, if any, and with each later one. */
export function subscribeToUrls(listener) {
  const launchUrl = Linking.getLinkingURL();
  if (launchUrl) listener(launchUrl);
  const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
  return () => subscription.remove();
}

export function openAppSettings() {
  return Linking.openSettings().catch(reportFailure);
}

/** Opens the switch for the whole phone's location service. iOS has no link to it. */
export function openLocationSettings() {
  if (Platform.OS === "ios") return openAppSettings();
  return Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS").catch(reportFailure);
}

export function shareText(message) {
  return Share.share({ message }).catch(reportFailure);
}

/** Opens the messaging app with `message` addressed to `phones`. The user sends it. */
export function composeSms(phones, message) {
  return Sms.sendSMSAsync(phones, message).catch(reportFailure);
}
