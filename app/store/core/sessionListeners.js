import { setupListeners } from "@reduxjs/toolkit/query";
import { syncRequested, tokenRejected } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { endSession } from "./sessionThunks";

export function registerSessionListeners(startListening) {
  startListening({
    actionCreator: tokenRejected,
    effect: (_action, { dispatch }) => dispatch(endSession()),
  });

  // RTK Query's `onOnline` action refetches every query that a screen subscribes to.
  startListening({
    actionCreator: syncRequested,
    effect: async (_action, { dispatch, cancelActiveListeners, pause }) => {
      cancelActiveListeners();
      // A pending query would be skipped, although its response may predate the missed events.
      await pause(Promise.all(dispatch(api.util.getRunningQueriesThunk())));
      setupListeners(dispatch, (_dispatch, { onOnline }) => dispatch(onOnline()));
    },
  });
}
