import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildRiderRide } from "./rideFactories";
import { serveRide } from "./rideScripts";

export async function tapLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

/** Starts the app with an active ride at `stage`, and waits for the live ride screen. */
export async function startWithRide(harness, stage, overrides) {
  serveRide(harness.server, buildRiderRide(stage, overrides));
  await harness.startSignedIn();
  await screen.findByLabelText("Plate M 482913");
}

/** Goes offline and restarts the app, once `storageKey` holds `storedText`. */
export async function restartOffline(harness, storageKey, storedText) {
  await waitFor(async () => expect(await AsyncStorage.getItem(storageKey)).toContain(storedText));
  await harness.setOnline(false);
  await harness.restartApp();
}
