import { useIsFocused } from "@react-navigation/native";
import { useSelector } from "react-redux";
import {
  selectIsForeground,
  selectIsOnline,
  selectIsSocketConnected,
} from "../../store/core/connectionSlice";

const POLLING_INTERVAL_MS = 5000;

/** Returns a `pollingInterval` for a visible screen that has no socket or `isOutdated`, else 0. */
export function useFallbackPolling(isOutdated) {
  const isFocused = useIsFocused();
  const canPoll = useSelector((state) => selectIsOnline(state) && selectIsForeground(state));
  const isSocketConnected = useSelector(selectIsSocketConnected);
  return isFocused && canPoll && (isOutdated || !isSocketConnected) ? POLLING_INTERVAL_MS : 0;
}
