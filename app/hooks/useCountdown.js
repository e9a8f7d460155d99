import { useSyncExternalStore } from "react";
import { useSelector } from "react-redux";
import { selectClockOffsetMs } from "../store/core/clockSlice";

const POLL_INTERVAL_MS = 250;

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the whole seconds left until `deadline`, a server time, or 0 without a deadline. */
export function useCountdown(deadline) {
  const offsetMs = useSelector(selectClockOffsetMs);
  return useSyncExternalStore(subscribeToClock, () => {
    const remainingMs = new Date(deadline ?? 0) - (Date.now() + offsetMs);
    return Math.max(0, Math.ceil(remainingMs / 1000));
  });
}
