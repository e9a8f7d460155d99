import { useFallbackPolling } from "../../hooks/useFallbackPolling";

// Three times a ride's 5 s interval, because each response includes every open order's route.
const POLLING_INTERVAL_MS = 15_000;

/** Returns the polling interval of the order queries, or 0 while the socket is connected. */
export function useOrderPolling() {
  return useFallbackPolling(POLLING_INTERVAL_MS);
}
