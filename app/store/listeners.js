import { isAnyOf } from "@reduxjs/toolkit";
import { setupListeners } from "@reduxjs/toolkit/query/react";
import {
  connectivityChanged,
  foregroundChanged,
  socketEventReceived,
  syncRequested,
  tokenRejected,
  windowFocused,
} from "../api/actions";
import { Role } from "../api/generated/enums";
import { photoStored, selectLocalPhotos } from "./application/applicationSlice";
import { preparationFailed, uploadsRetried } from "./application/photoStatusSlice";
import { deleteRemovedPhotos, uploadQueuedPhotos } from "./application/photoUploads";
import { sendStoredReminders } from "./cash/cashApi";
import { chatSeen, messageQueued, messageReceived, messagesListed } from "./chat/chatSlice";
import { reportReadMessages, sendQueuedMessages } from "./chat/outbox";
import { confirmCommands, responseLost } from "./commands";
import { refreshLocationPermission, selectCanLocate, watchOwnPosition } from "./core/locationSlice";
import { sessionEnded } from "./core/sessionSlice";
import { endRejectedSession, revokeQueuedTokens } from "./core/sessionThunks";
import { refetchSubscribedQueries } from "./core/sync";
import { handleDestinationChange } from "./driver/destinationChanges";
import { completionSettled, completionStored } from "./driver/driverSlice";
import { bufferCleared } from "./driver/fixBufferSlice";
import { handleJobChange, reportRiderLeft, sendPendingCompletion } from "./driver/jobs";
import { playHorn, selectShouldPlayHorn, watchOffer } from "./driver/offers";
import { selectOffer } from "./driver/offersSlice";
import { selectAssignedJob, selectHasRiderLeft, selectTracedJobId } from "./driver/selectors";
import { createTrackingListener } from "./driver/tracking";
import { createExclusiveEffect } from "./effects";
import { SOCKET_EVENT_ACTIONS } from "./resources";
import { notifyNewMessages, notifyRiderOfProgress } from "./rides/notifications";
import { sendQueuedRatings } from "./rides/ridesApi";
import { ratingQueued, rideReceived, selectActiveRide } from "./rides/ridesSlice";
import { sendQueuedAlert, updateAlertNotification } from "./support/alertQueue";
import { syncActiveAlert } from "./support/alerts";
import { alertQueued } from "./support/safetySlice";
import { ticketReceived, ticketsListed } from "./support/ticketsSlice";

function matchChange(selector) {
  return (_action, state, previousState) => selector(state) !== selector(previousState);
}

function matchChangeToTrue(selector) {
  return (_action, state, previousState) => selector(state) && !selector(previousState);
}

/**
 * Starts every listener of the app: connection events, send queues, and tasks that last as long as
 * a state. The effect of a response belongs in its endpoint's override (see resources.js).
 */
export function startListeners(startListening, dispatch) {
  startListening({
    actionCreator: socketEventReceived,
    effect: ({ payload: { name, data } }) => {
      // A newer server may send events that this version does not know.
      if (name in SOCKET_EVENT_ACTIONS) dispatch(SOCKET_EVENT_ACTIONS[name](data));
    },
  });
  startListening({
    actionCreator: tokenRejected,
    effect: ({ payload: reason }) => dispatch(endRejectedSession(reason)),
  });
  setupListeners(dispatch, (_dispatch, { onOnline }) =>
    startListening({
      actionCreator: syncRequested,
      effect: (_action, listenerApi) => refetchSubscribedQueries(listenerApi, onOnline),
    }),
  );
  // The user may have changed the permission in the Settings app, or have switched location in
  // Android's notification shade, which leaves the app in the foreground.
  startListening({
    predicate: (action) =>
      windowFocused.match(action) || (foregroundChanged.match(action) && action.payload),
    effect: () => dispatch(refreshLocationPermission()),
  });
  // redux-persist writes from a timer, which Android stops in the background.
  startListening({
    actionCreator: foregroundChanged,
    effect: (_action, { extra }) => extra.flushStorage(),
  });

  startListening({
    matcher: isAnyOf(responseLost, syncRequested),
    effect: createExclusiveEffect(confirmCommands),
  });
  startListening({
    matcher: isAnyOf(alertQueued, syncRequested),
    effect: createExclusiveEffect(sendQueuedAlert),
  });
  startListening({
    matcher: isAnyOf(ticketReceived, ticketsListed, syncRequested),
    effect: createExclusiveEffect(syncActiveAlert),
  });
  startListening({
    matcher: isAnyOf(messageQueued, syncRequested),
    effect: createExclusiveEffect(sendQueuedMessages),
  });
  startListening({
    matcher: isAnyOf(chatSeen, syncRequested),
    effect: createExclusiveEffect(reportReadMessages),
  });
  startListening({
    matcher: isAnyOf(ratingQueued, syncRequested),
    effect: createExclusiveEffect(sendQueuedRatings),
  });
  // Without a session there is no syncRequested, and a launch dispatches sessionEnded.
  startListening({
    matcher: isAnyOf(sessionEnded, connectivityChanged, syncRequested),
    effect: createExclusiveEffect(revokeQueuedTokens),
  });
  startListening({
    matcher: isAnyOf(completionStored, syncRequested),
    effect: createExclusiveEffect(sendPendingCompletion),
  });
  startListening({
    matcher: isAnyOf(completionSettled, syncRequested),
    effect: createExclusiveEffect(sendStoredReminders),
  });
  startListening({
    matcher: isAnyOf(photoStored, preparationFailed, uploadsRetried, syncRequested),
    effect: createExclusiveEffect(uploadQueuedPhotos),
  });

  startListening({ predicate: matchChange(selectLocalPhotos), effect: deleteRemovedPhotos });
  startListening({ predicate: matchChangeToTrue(selectCanLocate), effect: watchOwnPosition });
  startListening({ predicate: matchChange(selectOffer), effect: watchOffer });
  startListening({ predicate: matchChangeToTrue(selectShouldPlayHorn), effect: playHorn });
  startListening({
    predicate: matchChange((state) => selectAssignedJob(state)?.id),
    effect: handleJobChange,
  });
  startListening({ predicate: matchChangeToTrue(selectHasRiderLeft), effect: reportRiderLeft });
  startListening({ actionCreator: rideReceived, effect: handleDestinationChange });
  startListening({
    predicate: matchChange(selectTracedJobId),
    effect: () => dispatch(bufferCleared()),
  });
  startListening({ matcher: isAnyOf(messageReceived, messagesListed), effect: notifyNewMessages });
  startListening({
    predicate: matchChange((state) => selectActiveRide(state, Role.RIDER)?.state),
    effect: notifyRiderOfProgress,
  });
  startListening({ actionCreator: foregroundChanged, effect: updateAlertNotification });
  startListening(createTrackingListener());
}
