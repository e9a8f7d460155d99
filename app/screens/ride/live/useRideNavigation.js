import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useDispatch, useSelector } from "react-redux";
import { RideState } from "../../../api/generated/enums";
import { selectClockOffsetMs } from "../../../store/core/clockSlice";
import { selectIsForeground } from "../../../store/core/connectionSlice";
import { rideOutcomeSeen, selectCurrentRide } from "../../../store/rides/ridesSlice";
import { showToast } from "../../../utils/toast";
import { getOutcomePresentation, getRideOutcome } from "./rideOutcomes";
import { buildRouteStack } from "./routeStack";

/** Opens the rider's ride when it starts or the app restarts, and shows how it ended. */
export function useRideNavigation() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ride = useSelector(selectCurrentRide);
  const isForeground = useSelector(selectIsForeground);
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const presentedKeyRef = useRef(null);

  useEffect(() => {
    if (!ride || !isForeground) return;
    const outcome = getRideOutcome(ride);
    // A search creates a ride for each driver that it asks. `searchId` keeps each of those from
    // resetting the stack.
    const key = `${ride.searchId ?? ride.id}:${outcome}`;
    if (presentedKeyRef.current === key) return;
    presentedKeyRef.current = key;

    const { routes: newRoutes, message } = getOutcomePresentation(ride, Date.now() + clockOffsetMs);
    navigation.dispatch((state) => {
      const routes = buildRouteStack(state.routes, newRoutes);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    if (message) showToast("info", message);
    // A receipt counts as seen only when the rider closes it.
    if (outcome !== "active" && outcome !== RideState.COMPLETED) dispatch(rideOutcomeSeen(ride.id));
  }, [ride, isForeground, clockOffsetMs, navigation, dispatch]);
}
