import { createSlice } from "@reduxjs/toolkit";

const MAX_CLOSED_IDS = 20;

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
    offerClosed(state, { payload: { id } }) {
      state.closedIds = [id, ...state.closedIds].slice(0, MAX_CLOSED_IDS);
      if (state.pending?.id === id) state.pending = null;
    },
  },
  selectors: {
    /** @returns {import("../../api/generated/types").JobRequest | null} */
    selectOffer: (offers) => offers.pending,
  },
});

export const { offerReceived, offerClosed } = offersSlice.actions;
export const { selectOffer } = offersSlice.selectors;
