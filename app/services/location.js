import * as Location from "expo-location";

/**
 * @typedef {object} LocationPermission
 * @property {"granted" | "denied" | "undetermined"} status
 * @property {boolean} isPrecise
 * @property {boolean} canAskAgain False when only the Settings app can change the permission.
 * @property {boolean} isServiceEnabled False when location is switched off for the whole phone.
 */
async function convertPermission({ status, canAskAgain, android, ios }) {
  return {
    status,
    canAskAgain,
    isPrecise: status === "granted" && (android?.accuracy === "fine" || ios?.accuracy === "full"),
    isServiceEnabled: await Location.hasServicesEnabledAsync(),
  };
}

function convertPosition({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
}

export async function getPermission() {
  return convertPermission(await Location.getForegroundPermissionsAsync());
}

export async function requestPermission() {
  return convertPermission(await Location.requestForegroundPermissionsAsync());
}

/** Calls `onPosition` while the app is in the foreground. Resolves to `{ remove }`. */
export async function watchPosition(onPosition) {
  const recentLocation = await Location.getLastKnownPositionAsync({ maxAge: 60_000 });
  if (recentLocation) onPosition(convertPosition(recentLocation));
  return Location.watchPositionAsync(
    { accuracy: Location.Accuracy.High, distanceInterval: 15, mayShowUserSettingsDialog: false },
    (location) => onPosition(convertPosition(location)),
  );
}
