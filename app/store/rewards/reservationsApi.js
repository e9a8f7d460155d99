import { api } from "../../api/generated/endpoints";
import { i18n } from "../../locales/i18n";
import { getLocalizedText } from "../../utils/format";
import { showToast } from "../../utils/toast";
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

function reportConfirmedReservation(reservation) {
  return (dispatch) => {
    dispatch(reservationReceived(reservation));
    const gift = getLocalizedText(reservation.gift.name);
    showToast("success", i18n.t("commandConfirmed.reservation", { gift }));
  };
}

export const RESERVATION_ENDPOINTS = {
  getReservation: { onQueryStarted: dispatchResponse(reservationReceived) },
  listActiveReservations: { onQueryStarted: dispatchResponse(receiveActiveReservations) },
  reserveGift: {
    onQueryStarted: dispatchResponse(reservationReceived),
    // The URL names the gift. The body is no part of the subject, because a reopened sheet may
    // preselect another store.
    extraOptions: { getSubject: () => "", onConfirmed: reportConfirmedReservation },
  },
  cancelReservation: { onQueryStarted: dispatchResponse(reservationReceived) },
};
