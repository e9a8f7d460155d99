import { useFallbackPolling } from "../../hooks/useFallbackPolling";

// Each poll downloads the orders' routes.
const POLLING_INTERVAL_MS = 15_000;

/** Returns the polling interval of the store's queries, which is 0 while the socket is up. */
export function useOrderPolling() {
  return useFallbackPolling(POLLING_INTERVAL_MS);
}
