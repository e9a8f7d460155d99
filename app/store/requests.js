/** Returns the action that fetches a query `endpoint` now, without subscribing to it. */
export function refetchQuery(endpoint, args) {
  return endpoint.initiate(args, { subscribe: false, forceRefetch: true });
}

/** Returns the action that sends a mutation `endpoint`, without keeping its result in the store. */
export function sendMutation(endpoint, args) {
  return endpoint.initiate(args, { track: false });
}
