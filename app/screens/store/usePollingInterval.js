import { useIsFocused } from "@react-navigation/native";
import { useSelector } from "react-redux";
import {
  selectIsForeground,
  selectIsOnline,
  selectIsSocketConnected,
} from "../../store/core/connectionSlice";

const POLLING_INTERVAL_MS = 15_000;

function selectIsMissingEvents(state) {
  return selectIsOnline(state) && selectIsForeground(state) && !selectIsSocketConnected(state);
}

/** Returns a query's `pollingInterval`: 0 unless the screen is focused and the socket is down. */
export function usePollingInterval() {
  const isFocused = useIsFocused();
  return useSelector(selectIsMissingEvents) && isFocused ? POLLING_INTERVAL_MS : 0;
}
