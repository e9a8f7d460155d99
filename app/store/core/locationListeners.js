import { foregroundChanged, windowFocused } from "../../api/actions";
import { positionReceived, refreshLocationPermission, selectCanLocate } from "./locationSlice";

async function watchPositionWhileAllowed(_action, { dispatch, condition, extra }) {
  const subscription = await extra.services.location.watchPosition((position) =>
    dispatch(positionReceived(position)),
  );
  try {
    await condition((_nextAction, state) => !selectCanLocate(state), { checkCurrent: true });
    dispatch(positionReceived(null));
  } finally {
    subscription.remove();
  }
}

export function registerLocationListeners(startListening) {
  // The user may have been in the Settings app, or have switched location in Android's shade,
  // which leaves the app in the foreground.
  startListening({
    predicate: (action) =>
      windowFocused.match(action) || (foregroundChanged.match(action) && action.payload),
    effect: (_action, { dispatch }) => dispatch(refreshLocationPermission()),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectCanLocate(state) && !selectCanLocate(previousState),
    effect: watchPositionWhileAllowed,
  });
}
