import { useIsFocused } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useSelector } from "react-redux";
import { useReverseGeocodeQuery } from "../../../api/generated/endpoints";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import {
  selectCanLocate,
  selectLocationPermission,
  selectOwnPosition,
} from "../../../store/core/locationSlice";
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
  // A fix that counts as equal keeps the previous one, so it causes no render and no request.
  const position = useSelector(
    selectOwnPosition,
    (previous, next) => !isFocused || isGpsJitter(previous, next),
  );
  const coordinate = position && getCoordinate(position);
  const { currentData: address } = useReverseGeocodeQuery(coordinate ?? skipToken, {
    refetchOnMountOrArgChange: false,
  });
  const isAwaitingFix = useSelector(selectCanLocate) && !position;
  const isFixOverdue = useDebouncedValue(isAwaitingFix, FIRST_FIX_TIMEOUT_MS);
  const problem = findPickupProblem({ permission, position, address, isFixOverdue });

  return {
    problem,
    position: problem === "uncovered" ? null : coordinate,
    place: problem ? null : (address ?? coordinate),
  };
}
