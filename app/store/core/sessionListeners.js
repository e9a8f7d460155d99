import { setupListeners } from "@reduxjs/toolkit/query";
import { syncRequested, tokenRejected } from "../../api/actions";
import { endSession } from "./sessionThunks";

export function registerSessionListeners(startListening) {
  startListening({
    actionCreator: tokenRejected,
    effect: (_action, { dispatch }) => dispatch(endSession()),
  });

  // RTK Query's `onOnline` action refetches every query that a screen subscribes to.
  startListening({
    actionCreator: syncRequested,
    effect: (_action, { dispatch }) => {
      setupListeners(dispatch, (_dispatch, { onOnline }) => dispatch(onOnline()));
    },
  });
}
