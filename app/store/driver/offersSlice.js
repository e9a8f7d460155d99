import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { createSocketEventAction } from "../../api/actions";

const MAX_CLOSED_IDS = 20;

const requestClosed = createSocketEventAction("request:closed");

function closeOffer(state, { payload: { id } }) {
  state.closedIds = [id, ...state.closedIds].slice(0, MAX_CLOSED_IDS);
  if (state.pending?.id === id) state.pending = null;
}

/** The driver's pending offer. `closedIds` keeps a late event or response from reopening one. */
export const offersSlice = createSlice({
  name: "offers",
  initialState: { pending: null, closedIds: [] },
  reducers: {
    offerReceived(state, { payload: offer }) {
      const isLatest =
        !state.pending || Date.parse(offer.expiresAt) > Date.parse(state.pending.expiresAt);
      if (isLatest && !state.closedIds.includes(offer.id)) state.pending = offer;
    },
    offerClosed: closeOffer,
  },
  extraReducers: (builder) => builder.addCase(requestClosed, closeOffer),
  selectors: { selectOffer: (offers) => offers.pending },
});

export const { offerReceived, offerClosed } = offersSlice.actions;
export const { selectOffer } = offersSlice.selectors;

/** Matches the actions whose payload is the `{ id, state }` of an offer that has ended. */
export const offerEnded = isAnyOf(offerClosed, requestClosed);
