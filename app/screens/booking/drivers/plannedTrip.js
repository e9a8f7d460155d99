import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useStore } from "react-redux";
import {
  plannedTripChanged,
  selectCurrentRide,
  selectPlannedTrip,
} from "../../../store/rides/ridesSlice";

// After this long, the rider has probably left the pickup.
const MAX_PLANNED_TRIP_AGE_MS = 60 * 60_000;

/** Stores a Trip until the calling screen is closed, so that it outlasts the app's process. */
export function useStorePlannedTrip({ pickup, destination, details }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    const trip = { pickup, destination, details };
    dispatch(plannedTripChanged({ trip, plannedAtMs: Date.now() }));
    return navigation.addListener("beforeRemove", () => dispatch(plannedTripChanged(null)));
  }, [pickup, destination, details, navigation, dispatch]);
}

/** Reopens the driver picker at startup, if the app was closed on it. */
export function useRestorePlannedTrip() {
  const store = useStore();
  const navigation = useNavigation();

  useEffect(() => {
    const plannedTrip = selectPlannedTrip(store.getState());
    if (!plannedTrip) return;
    const isRecent = Date.now() - plannedTrip.plannedAtMs < MAX_PLANNED_TRIP_AGE_MS;
    if (isRecent && !selectCurrentRide(store.getState())) {
      navigation.navigate("Estimate", plannedTrip.trip);
      navigation.navigate("DriverPicker", plannedTrip.trip);
    } else {
      store.dispatch(plannedTripChanged(null));
    }
  }, [store, navigation]);
}
