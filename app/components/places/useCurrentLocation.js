import { useIsFocused } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { useDebouncedCallback } from "use-debounce";
import { useReverseGeocodeQuery } from "../../api/generated/endpoints";
import {
  selectCanLocate,
  selectLocationPermission,
  selectOwnPosition,
} from "../../store/core/locationSlice";
import { getCoordinate } from "./places";
import { findPickupProblem, isGpsJitter } from "./positions";

const FIRST_FIX_TIMEOUT_MS = 15_000;

/**
 * Returns the phone's `position` inside the service area, the Place there when it is reliable
 * enough for a pickup, and otherwise the `problem`.
 */
export function useCurrentLocation() {
  const isFocused = useIsFocused();
  const permission = useSelector(selectLocationPermission);
  // The equality function keeps the previous `position` for GPS jitter and while the screen is
  // unfocused, so those fixes cause no render and no `reverseGeocode` request.
  const position = useSelector(
    selectOwnPosition,
    (previous, next) => !isFocused || isGpsJitter(previous, next),
  );
  const coordinate = position && getCoordinate(position);
  const { currentData: address } = useReverseGeocodeQuery(coordinate ?? skipToken, {
    refetchOnMountOrArgChange: false,
  });
  const isAwaitingFix = useSelector(selectCanLocate) && !position;
  // useDebounce would return an initial `isAwaitingFix` of true at once, without the timeout.
  const [isFixOverdue, setIsFixOverdue] = useState(false);
  const setIsFixOverdueDebounced = useDebouncedCallback(setIsFixOverdue, FIRST_FIX_TIMEOUT_MS);
  useEffect(() => {
    setIsFixOverdueDebounced(isAwaitingFix);
    // use-debounce leaves its timer running after an unmount.
    return setIsFixOverdueDebounced.cancel;
  }, [isAwaitingFix, setIsFixOverdueDebounced]);

  const problem = findPickupProblem({ permission, position, address, isFixOverdue });

  return {
    problem,
    position: problem === "uncovered" ? null : coordinate,
    place: problem ? null : (address ?? coordinate),
  };
}
