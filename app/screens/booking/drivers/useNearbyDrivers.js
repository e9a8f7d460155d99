import { useIsFocused } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useSelector } from "react-redux";
import { useListNearbyDriversQuery } from "../../../api/generated/endpoints";
import { getCoordinate } from "../../../components/places/places";
import { selectIsForeground, selectIsOnline } from "../../../store/core/connectionSlice";

const DEFAULT_POLLING_INTERVAL_MS = 20_000;
// While polls fail, listed drivers stay for this long, so that one lost response hides nobody.
const MAX_LIST_AGE_MS = 30_000;

/**
 * Polls for the drivers around `place`, which may be null, while the screen is visible. `drivers`
 * is the last list received, and undefined before the first one, while offline, or when failed
 * polls have left it outdated.
 */
export function useNearbyDrivers(place, pollingIntervalMs = DEFAULT_POLLING_INTERVAL_MS) {
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const isOnline = useSelector(selectIsOnline);
  const { data, currentData, error, startedTimeStamp, fulfilledTimeStamp, refetch } =
    useListNearbyDriversQuery(
      place && isFocused && isForeground ? getCoordinate(place) : skipToken,
      { pollingInterval: isOnline ? pollingIntervalMs : 0 },
    );
  if (!isOnline) return { error: { code: "offline" }, refetch };
  const hasRecentDrivers =
    currentData?.items.length > 0 && startedTimeStamp - fulfilledTimeStamp < MAX_LIST_AGE_MS;
  if (!place || (error && !hasRecentDrivers)) return { error, refetch };
  return { drivers: data?.items, error, refetch };
}
