import { api } from "../../api/generated/endpoints";
import { isNetworkOrServerError } from "../../utils/errors";
import { refetchQuery } from "../requests";
import { sessionEnded } from "./sessionSlice";

const RETRY_DELAYS_MS = [1000, 5000, 20_000];

function waitForQueries({ dispatch, pause }) {
  return pause(Promise.all(dispatch(api.util.getRunningQueriesThunk())));
}

/** A query with both `data` and `error` shows its earlier data, and no retry button. */
function hasRefetchFailed({ data, error }) {
  return data !== undefined && error !== undefined && isNetworkOrServerError(error);
}

/** `onOnline` is setupListeners' action, which refetches the `refetchOnReconnect` queries. */
export async function refetchSubscribedQueries(listenerApi, onOnline) {
  const { dispatch, cancelActiveListeners, condition } = listenerApi;
  cancelActiveListeners();
  // onOnline skips a pending query, although its response may predate the missed events.
  await waitForQueries(listenerApi);
  dispatch(onOnline());

  // The first requests after a reconnection often fail, and RTK Query does not retry them.
  for (const delayMs of RETRY_DELAYS_MS) {
    const failedQueries = (await waitForQueries(listenerApi)).filter(hasRefetchFailed);
    if (failedQueries.length === 0 || (await condition(sessionEnded.match, delayMs))) return;
    for (const { endpointName, originalArgs } of failedQueries) {
      dispatch(refetchQuery(api.endpoints[endpointName], originalArgs));
    }
  }
}
