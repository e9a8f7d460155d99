import { foregroundChanged } from "../../api/actions";
import { positionReceived, refreshLocationPermission, selectCanLocate } from "./locationSlice";

export function registerLocationListeners(startListening) {
  // The user may have changed the permission in the Settings app.
  startListening({
    predicate: (action) => foregroundChanged.match(action) && action.payload,
    effect: (_action, { dispatch }) => dispatch(refreshLocationPermission()),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectCanLocate(state) && !selectCanLocate(previousState),
    effect: async (_action, { dispatch, condition, extra }) => {
      const subscription = await extra.services.location.watchPosition((position) =>
        dispatch(positionReceived(position)),
      );
      try {
        await condition((_nextAction, state) => !selectCanLocate(state));
        dispatch(positionReceived(null));
      } finally {
        subscription.remove();
      }
    },
  });
}
