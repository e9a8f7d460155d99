import * as Linking from "expo-linking";
import { Platform, Share } from "react-native";
import { showErrorToast } from "../utils/toast";

function reportFailure() {
  showErrorToast({ code: "cannot_open_link" });
}

export function openDialer(phone) {
  return Linking.openURL(`tel:${phone}`).catch(reportFailure);
}

/** Opens directions to `{ lat, lng }` in the phone's maps app. */
export function openDirections({ lat, lng }) {
  const url = Platform.select({
    ios: `maps://?daddr=${lat},${lng}&dirflg=d`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
  });
  return Linking.openURL(url).catch(reportFailure);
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
