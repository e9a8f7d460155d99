import { useIsFocused } from "@react-navigation/native";
import { useSelector } from "react-redux";
import {
  selectIsForeground,
  selectIsOnline,
  selectIsSocketConnected,
} from "../store/core/connectionSlice";

/** Returns `intervalMs` for a visible screen that has no socket or `isOutdated`, and otherwise 0. */
export function useFallbackPolling(intervalMs, isOutdated = false) {
  const isFocused = useIsFocused();
  const canPoll = useSelector((state) => selectIsOnline(state) && selectIsForeground(state));
  const isSocketConnected = useSelector(selectIsSocketConnected);
  return isFocused && canPoll && (isOutdated || !isSocketConnected) ? intervalMs : 0;
}
