/**
 * A scheduled notification that each upload postpones. The system shows it when uploads stop for
 * any reason, also if no JavaScript runs: after process death, or under Android's job quota.
 */
import { i18n } from "../locales/i18n";
import { cancelNotification, showScheduledNotification, showNotification } from "./notifications";

const NOTIFICATION_ID = "tracking-stopped";
// The server unlists a driver after this long without a fix.
const TIMEOUT_SECONDS = 300;
const MIN_RESET_INTERVAL_MS = 60_000;

let lastResetAtMs = -Infinity;

export function isResetDue() {
  return Math.abs(Date.now() - lastResetAtMs) >= MIN_RESET_INTERVAL_MS;
}

export async function scheduleWarning() {
  await cancelWarning();
  lastResetAtMs = Date.now();
  await showNotification({
    id: NOTIFICATION_ID,
    channelId: "updates",
    title: i18n.t("driver:notifications.stoppedTitle"),
    body: i18n.t("driver:notifications.stoppedBody"),
    delaySeconds: TIMEOUT_SECONDS,
  });
}

export function cancelWarning() {
  return cancelNotification(NOTIFICATION_ID);
}

/** Shows the warning now, if one is scheduled. Its text is already in the driver's language. */
export function showScheduledWarning() {
  return showScheduledNotification(NOTIFICATION_ID);
}
