import { randomUUID } from "expo-crypto";
import { syncRequested } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { TicketState } from "../../api/generated/enums";
import { isRetryableError } from "../../utils/errors";
import { buildJobReference } from "../../utils/jobs";
import { showErrorToast } from "../../utils/toast";
import { getServerTimeMs } from "../core/clockSlice";
import { buildCommandId, commandSettled } from "../core/commandsSlice";
import { selectIsForeground } from "../core/connectionSlice";
import { selectOwnPosition } from "../core/locationSlice";
import { refetchQuery, sendMutation } from "../requests";
import { selectActiveTicketJob } from "./activeJob";
import { alertDequeued, alertQueued, selectQueuedAlert } from "./safetySlice";
import { selectTickets, ticketReceived } from "./ticketsSlice";

const RETRY_INTERVAL_MS = 3000;
const POSITION_INTERVAL_MS = 10_000;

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

/** Returns null in the background too, where the phone's position is not updated. */
function getCurrentPosition(state) {
  const position = selectOwnPosition(state);
  if (!position || !selectIsForeground(state)) return null;
  return { ...position, recordedAt: new Date(getServerTimeMs(state)).toISOString() };
}

/** Stores an alert with the current job, which may have ended by the time that it is sent. */
export function queueAlert() {
  return (dispatch, getState) => {
    const job = selectActiveTicketJob(getState());
    const body = { ...buildJobReference(job), position: getCurrentPosition(getState()) };
    dispatch(alertQueued({ idempotencyKey: randomUUID(), body }));
  };
}

/** Also forgets the command's key, under which the server would replay it for the next alert. */
export function cancelQueuedAlert({ idempotencyKey }) {
  return (dispatch) => {
    dispatch(alertDequeued(idempotencyKey));
    dispatch(commandSettled(buildCommandId("/alerts", "")));
  };
}

export async function sendQueuedAlert({ dispatch, getState, condition }) {
  while (selectQueuedAlert(getState())) {
    const { idempotencyKey, body } = selectQueuedAlert(getState());
    const position = getCurrentPosition(getState()) ?? body.position;
    const args = { body: { ...body, position }, "Idempotency-Key": idempotencyKey };
    const { data: ticket, error } = await dispatch(sendMutation(api.endpoints.createAlert, args));
    if (error && isRetryableError(error)) {
      await condition(syncRequested.match, RETRY_INTERVAL_MS);
    } else {
      if (ticket) dispatch(ticketReceived(ticket));
      else if (error.status !== 401) showErrorToast(error);
      dispatch(alertDequeued(idempotencyKey));
    }
  }
}

/** Reports the phone's position. The responses keep the alert's status current without a socket. */
export async function syncActiveAlert({ dispatch, getState, condition }) {
  while (selectActiveAlert(getState())) {
    const ticketId = selectActiveAlert(getState()).id;
    const body = getCurrentPosition(getState());
    await dispatch(
      body
        ? sendMutation(api.endpoints.updateAlertPosition, { ticketId, body })
        : refetchQuery(api.endpoints.getTicket, { ticketId }),
    );
    await condition(syncRequested.match, POSITION_INTERVAL_MS);
  }
}
