import { isAnyOf } from "@reduxjs/toolkit";
import { createSocketEventAction } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { getServerTimeMs } from "../serverTime";
import { jobStarted, refetchDriverState } from "./driverSlice";
import { offerClosed, offerReceived, selectOffer } from "./offersSlice";
import { selectAssignedJob } from "./selectors";

const { getDriverState, uploadDriverLocations } = api.endpoints;

export function hasOfferOpened(_action, state, previousState) {
  return selectOffer(state) !== null && selectOffer(state) !== selectOffer(previousState);
}

function calculateRemainingMs(state, offer) {
  return Date.parse(offer.expiresAt) - getServerTimeMs(state);
}

function isOfferAccepted(state, offer) {
  return selectAssignedJob(state)?.id === (offer.rideId ?? offer.deliveryId);
}

function receiveOffer(offer, { dispatch, getState }) {
  if (offer && calculateRemainingMs(getState(), offer) > 0 && !isOfferAccepted(getState(), offer)) {
    dispatch(offerReceived(offer));
  }
}

/** Every action resumes the loop, because a response can change the clock offset. */
async function closeOfferAtDeadline(_action, { dispatch, getState, condition }) {
  const offer = selectOffer(getState());
  while (selectOffer(getState()) === offer) {
    const remainingMs = calculateRemainingMs(getState(), offer);
    if (remainingMs > 0) await condition(() => true, remainingMs);
    else dispatch(offerClosed({ id: offer.id, state: "expired" }));
  }
}

/** Only a request that was sent after the offer arrived can show that the offer has ended. */
async function closeOfferMissingFromResponse({ meta }, { dispatch, getState, take }) {
  const offer = selectOffer(getState());
  if (!offer) return;
  const [result] = await take((action) => action.meta?.requestId === meta.requestId);
  if (getDriverState.matchFulfilled(result) && !result.payload.offer) {
    const state = calculateRemainingMs(getState(), offer) > 0 ? "withdrawn" : "expired";
    dispatch(offerClosed({ id: offer.id, state }));
  }
}

export function registerOfferListeners(startListening) {
  startListening({
    actionCreator: createSocketEventAction("request:new"),
    effect: ({ payload: offer }, listenerApi) => receiveOffer(offer, listenerApi),
  });

  startListening({
    matcher: isAnyOf(getDriverState.matchFulfilled, uploadDriverLocations.matchFulfilled),
    effect: ({ payload }, listenerApi) => receiveOffer(payload.offer, listenerApi),
  });

  startListening({ predicate: hasOfferOpened, effect: closeOfferAtDeadline });

  startListening({ matcher: getDriverState.matchPending, effect: closeOfferMissingFromResponse });

  // An upload's response does not tell an accepted offer from a withdrawn one.
  startListening({
    matcher: uploadDriverLocations.matchFulfilled,
    effect: ({ payload }, { dispatch, getState }) => {
      if (selectOffer(getState()) && !payload.offer) dispatch(refetchDriverState());
    },
  });

  startListening({
    actionCreator: jobStarted,
    effect: (_action, { dispatch, getState }) => {
      const offer = selectOffer(getState());
      if (offer && isOfferAccepted(getState(), offer)) {
        dispatch(offerClosed({ id: offer.id, state: "accepted" }));
      }
    },
  });
}
