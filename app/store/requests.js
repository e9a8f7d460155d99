/** Returns the action that fetches a query `endpoint` now, without subscribing to it. */
export function refetchQuery(endpoint, args) {
  return endpoint.initiate(args, { subscribe: false, forceRefetch: true });
}

/** Returns the action that sends a mutation `endpoint`, without keeping its result in the store. */
export function sendMutation(endpoint, args) {
  return endpoint.initiate(args, { track: false });
}

/**
 * Returns an endpoint's `onQueryStarted`, which dispatches `onSuccess(data, args)`. If the server
 * responds with 404, it dispatches the optional `onNotFound(args)`.
 */
export function dispatchResponse(onSuccess, { onNotFound } = {}) {
  return (args, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => dispatch(onSuccess(data, args)),
      ({ error }) => {
        if (onNotFound && error.code === "not_found") dispatch(onNotFound(args));
      },
    );
}
