import { isAnyOf } from "@reduxjs/toolkit";
import { syncRequested } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { TicketState } from "../../api/generated/enums";
import { getServerTimeMs } from "../core/clockSlice";
import { selectIsForeground } from "../core/connectionSlice";
import { selectOwnPosition } from "../core/locationSlice";
import { fixesReceived } from "../driver/trackingSlice";
import { refetchQuery, sendMutation } from "../requests";
import { selectActiveTicketJob } from "./activeJob";
import { selectTickets } from "./ticketsSlice";

const POSITION_INTERVAL_MS = 10_000;

/** Matches `fixesReceived` too, because in the background Android stops the retry timers. */
export const isSendTrigger = isAnyOf(syncRequested, fixesReceived);

/** The alert that `POST /alerts` would return instead of opening a new one. */
export function selectActiveAlert(state) {
  const activeJob = selectActiveTicketJob(state);
  return selectTickets(state).findLast(
    ({ alert, job, state: ticketState }) =>
      alert?.markedSafeAt === null &&
      ticketState === TicketState.OPEN &&
      getServerTimeMs(state) < Date.parse(alert.expiresAt) &&
      (!job || !activeJob || job.id === activeJob.id),
  );
}

function buildAlertPosition({ lat, lng, accuracyMeters }, state) {
  return { lat, lng, accuracyMeters, recordedAt: new Date(getServerTimeMs(state)).toISOString() };
}

/** Returns null in the background too, where the phone's position is not updated. */
export function getCurrentPosition(state) {
  const position = selectOwnPosition(state);
  return position && selectIsForeground(state) ? buildAlertPosition(position, state) : null;
}

/** Reports the phone's position. The responses keep the alert's status current without a socket. */
export async function syncActiveAlert({ dispatch, getState, take }) {
  let trigger;
  while (selectActiveAlert(getState())) {
    const ticketId = selectActiveAlert(getState()).id;
    const body = fixesReceived.match(trigger)
      ? buildAlertPosition(trigger.payload.at(-1), getState())
      : getCurrentPosition(getState());
    await dispatch(
      body
        ? sendMutation(api.endpoints.updateAlertPosition, { ticketId, body })
        : refetchQuery(api.endpoints.getTicket, { ticketId }),
    );
    [trigger] = (await take(isSendTrigger, POSITION_INTERVAL_MS)) ?? [];
  }
}
