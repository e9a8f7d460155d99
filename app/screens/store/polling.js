/** Applies only while the socket is down. Each poll downloads the orders' routes. */
export const ORDER_POLLING_INTERVAL_MS = 15_000;
