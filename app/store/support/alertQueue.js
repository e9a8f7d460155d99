// Keeps an alert on the phone, and repeats it with one Idempotency-Key until the server confirms it.
import { randomUUID } from "expo-crypto";
import { api } from "../../api/generated/endpoints";
import { i18n } from "../../locales/i18n";
import { buildJobReference } from "../../utils/jobs";
import { showErrorToast, showToast } from "../../utils/toast";
import { buildCommandId, commandSettled, selectUnconfirmedCommand } from "../core/commandsSlice";
import { notifyInBackground } from "../core/localNotifications";
import { attemptItem, drainQueue } from "../queues";
import { sendMutation } from "../requests";
import { selectActiveTicketJob } from "./activeJob";
import { getCurrentPosition, isSendTrigger } from "./alerts";
import {
  alertDequeued,
  alertQueued,
  queuedAlertMarkedSafe,
  selectHasUnsentAlert,
  selectQueuedAlert,
} from "./safetySlice";
import { ticketReceived } from "./ticketsSlice";

const COMMAND_ID = buildCommandId("/alerts", "");
const NOTIFICATION_ID = "queued-alert";

/** Stores an alert with the current job, which may have ended by the time that it is sent. */
export function queueAlert() {
  return (dispatch, getState, { services }) => {
    if (selectHasUnsentAlert(getState())) return;
    const job = selectActiveTicketJob(getState());
    const body = { ...buildJobReference(job), position: getCurrentPosition(getState()) };
    // sendCommand reuses the key of an unconfirmed COMMAND_ID, and the server would then replay the
    // earlier alert instead of opening this one.
    dispatch(commandSettled(COMMAND_ID));
    dispatch(alertQueued({ idempotencyKey: randomUUID(), body }));
    services.backgroundTask.scheduleTask();
  };
}

/** Discards the queued alert, unless it may have arrived: then reviewers must be told. */
export function markQueuedAlertSafe() {
  return (dispatch, getState) => {
    const alert = selectQueuedAlert(getState());
    if (!alert) return;
    if (selectUnconfirmedCommand(getState(), COMMAND_ID)) {
      dispatch(queuedAlertMarkedSafe());
      showToast("info", i18n.t("help:alert.safeQueued"));
    } else {
      dispatch(alertDequeued(alert.idempotencyKey));
    }
  };
}

/** The text does not mention an alert, because the other party may see the lock screen. */
function notifyStatus(status) {
  return notifyInBackground({
    id: NOTIFICATION_ID,
    title: i18n.t(`help:alert.notifications.${status}.title`),
    body: i18n.t(`help:alert.notifications.${status}.body`),
  });
}

/** The listener effect for foregroundChanged. */
export function updateAlertNotification({ payload: isForeground }, { dispatch, getState, extra }) {
  if (isForeground) extra.services.notifications.dismissNotification(NOTIFICATION_ID);
  else if (selectHasUnsentAlert(getState())) dispatch(notifyStatus("notSent"));
}

const ALERT_QUEUE = {
  findNextItem: ({ getState }) => selectQueuedAlert(getState()),
  async sendItem({ idempotencyKey, body }, { dispatch, getState }) {
    const position = getCurrentPosition(getState()) ?? body.position;
    const args = { body: { ...body, position }, "Idempotency-Key": idempotencyKey };
    const result = await dispatch(sendMutation(api.endpoints.createAlert, args));
    if (!result.data || !selectQueuedAlert(getState())?.isMarkedSafe) return result;
    return dispatch(sendMutation(api.endpoints.markAlertSafe, { ticketId: result.data.id }));
  },
  settleItem({ idempotencyKey }, { data: ticket, error }, { dispatch }) {
    if (ticket) {
      dispatch(ticketReceived(ticket));
      dispatch(notifyStatus("sent"));
    } else if (error.status !== 401) showErrorToast(error);
    dispatch(alertDequeued(idempotencyKey));
  },
  isRetryTrigger: isSendTrigger,
  retryDelayMs: 3000,
};

export function sendQueuedAlert(listenerApi) {
  return drainQueue(ALERT_QUEUE, listenerApi);
}

/** The thunk of the background task, which cancels that task once nothing is queued. */
export function retryQueuedAlert() {
  return async (dispatch, getState, { services, flushStorage }) => {
    const alert = selectQueuedAlert(getState());
    if (alert) await attemptItem(ALERT_QUEUE, alert, { dispatch, getState });
    await flushStorage();
    if (!selectQueuedAlert(getState())) await services.backgroundTask.cancelTask();
  };
}
