import { randomUUID } from "expo-crypto";
import { api } from "../../api/generated/endpoints";
import { isRetryableError } from "../../utils/errors";
import { hasQrTokenLength, normalizeQrToken } from "../../utils/qrToken";
import { dispatchResponse, sendMutation } from "../requests";
import {
  handoverRecorded,
  scanSettled,
  scanStarted,
  selectHandover,
  selectIdempotencyKey,
} from "./counterSlice";

export const COUNTER_ENDPOINTS = {
  // A scan changes a member's reservation, which no query on the counter's phone contains.
  scanReservation: { onQueryStarted: dispatchResponse(handoverRecorded), invalidatesTags: [] },
};

/**
 * @typedef {object} ScanOutcome
 * @property {string} code `collected`, `unconfirmed`, or the code of the API error.
 * @property {object} [details] The details of the API error.
 * @property {object} [handover] The token's `{ reservation, member }`, if this phone accepted it.
 * @property {string} [qrToken] The token to send again, when `code` is `unconfirmed`.
 */

/** Sends the scanned or typed `text` to the server, and resolves to a ScanOutcome. */
export function scanToken(text) {
  return async (dispatch, getState, { flushStorage }) => {
    // A foreign QR code, which may hold a Wi-Fi password, never leaves the phone.
    if (!hasQrTokenLength(text)) return { code: "unknown_qr_token" };

    const qrToken = normalizeQrToken(text);
    const idempotencyKey = selectIdempotencyKey(getState(), qrToken) ?? randomUUID();
    dispatch(scanStarted({ qrToken, idempotencyKey }));
    await flushStorage();
    const { error } = await dispatch(
      sendMutation(api.endpoints.scanReservation, {
        body: { qrToken },
        "Idempotency-Key": idempotencyKey,
      }),
    );
    if (error && isRetryableError(error)) return { code: "unconfirmed", qrToken };

    dispatch(scanSettled(qrToken));
    const { code, details } = error ?? { code: "collected" };
    return { code, details, handover: selectHandover(getState(), qrToken) };
  };
}
