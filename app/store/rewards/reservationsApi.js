import { api } from "../../api/generated/endpoints";
import { dispatchResponse, refetchQuery } from "../requests";
import { refetchOmittedSnapshots } from "../snapshots";
import {
  reservationReceived,
  reservationsListed,
  selectActiveReservations,
} from "./reservationsSlice";

function refetchReservation(reservationId) {
  return refetchQuery(api.endpoints.getReservation, { reservationId });
}

function receiveActiveReservations({ items: reservations }) {
  return (dispatch, getState) => {
    dispatch(reservationsListed(reservations));
    const activeReservations = selectActiveReservations(getState());
    dispatch(refetchOmittedSnapshots(activeReservations, reservations, refetchReservation));
  };
}

export const RESERVATION_ENDPOINTS = {
  getReservation: { onQueryStarted: dispatchResponse(reservationReceived) },
  listActiveReservations: { onQueryStarted: dispatchResponse(receiveActiveReservations) },
  reserveGift: { onQueryStarted: dispatchResponse(reservationReceived) },
  cancelReservation: { onQueryStarted: dispatchResponse(reservationReceived) },
};
