import { i18n, NAMESPACES } from "../locales/i18n";

/**
 * @typedef {object} ApiError
 * @property {string} code The server's code, or `offline`, `timeout` or `network`.
 * @property {number} [status] Absent when no response arrived.
 * @property {object} [details] Values for the translated message.
 */

/** Tells whether there was no response or a 5xx one, after which the result is unknown. */
export function isNetworkOrServerError(error) {
  return !error.status || error.status >= 500;
}

/** Tells whether queued work must be kept and sent again later. */
export function isRetryableError(error) {
  return isNetworkOrServerError(error) || error.code === "rate_limited";
}

/** Tells whether the request's target has changed or is gone on the server. */
export function isStaleStateError(error) {
  return error.status === 404 || error.status === 409;
}

/** Translates `errors.<code>` from whichever namespace declares it. */
export function getErrorMessage({ code, details = {} }) {
  const key = i18n.exists(`errors.${code}`, { ns: NAMESPACES, count: 1 }) ? code : "internal_error";
  // A message has at most one number that selects its plural form.
  const count = Object.values(details).find(Number.isInteger);
  return i18n.t(`errors.${key}`, {
    ns: NAMESPACES,
    context: details.scope,
    count,
    replace: { count, ...details },
  });
}
