import { useIsFocused } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useSelector } from "react-redux";
import { useListNearbyDriversQuery } from "../../../api/generated/endpoints";
import { selectIsForeground, selectIsOnline } from "../../../store/core/connectionSlice";
import { getCoordinate } from "../places/places";

const DEFAULT_POLLING_INTERVAL_MS = 20_000;

/**
 * Polls for the drivers around `place`, which may be null, while the screen is visible. `drivers`
 * is the last list received, and undefined before the first one or while offline.
 */
export function useNearbyDrivers(place, pollingIntervalMs = DEFAULT_POLLING_INTERVAL_MS) {
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const isOnline = useSelector(selectIsOnline);
  const { data, error, refetch } = useListNearbyDriversQuery(
    place && isFocused && isForeground ? getCoordinate(place) : skipToken,
    { pollingInterval: isOnline ? pollingIntervalMs : 0 },
  );
  if (!isOnline) return { error: { code: "offline" }, refetch };
  return { drivers: place ? data?.items : undefined, error, refetch };
}
