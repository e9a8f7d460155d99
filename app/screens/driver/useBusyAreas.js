import { useIsFocused } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { useListBusyAreasQuery } from "../../api/generated/endpoints";
import { selectIsForeground } from "../../store/core/connectionSlice";
import { calculateDistanceMeters } from "../../utils/distance";

const POLLING_INTERVAL_MS = 60_000;
const NEARBY_RADIUS_METERS = 2000;

/**
 * Returns the busy `areas`, busiest first, and the `nearbyAreas` among them. Both are empty unless
 * `isIdle`, and after a failed request, because the cached areas may no longer be busy.
 */
export function useBusyAreas(position, isIdle) {
  const isForeground = useSelector(selectIsForeground);
  const isVisible = useIsFocused() && isForeground && isIdle;
  const { currentData, error } = useListBusyAreasQuery(undefined, {
    skip: !isVisible,
    pollingInterval: POLLING_INTERVAL_MS,
  });
  const areas = currentData && !error ? currentData.items : [];
  const nearbyAreas = areas.filter(
    (area) => position && calculateDistanceMeters(position, area) <= NEARBY_RADIUS_METERS,
  );
  return { areas, nearbyAreas };
}
