import { api } from "../../api/generated/endpoints";
import { isRetryableError } from "../../utils/errors";
import { hasQrTokenLength, normalizeQrToken } from "../../utils/qrToken";
import { dispatchResponse, sendMutation } from "../requests";
import { handoverRecorded, selectHandover } from "./counterSlice";

export const COUNTER_ENDPOINTS = {
  scanReservation: {
    onQueryStarted: dispatchResponse(handoverRecorded),
    // A scan changes a member's reservation, which no query on the counter's phone contains.
    invalidatesTags: [],
    // Staff hand the gift over only when the scanner shows success. A background lookup would
    // settle the command unseen, so `skipLookup` leaves that to a second scan.
    extraOptions: { getSubject: ({ qrToken }) => qrToken, skipLookup: true },
  },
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
  return async (dispatch, getState) => {
    // A foreign QR code, which may hold a Wi-Fi password, never leaves the phone.
    if (!hasQrTokenLength(text)) return { code: "unknown_qr_token" };

    const qrToken = normalizeQrToken(text);
    const { error } = await dispatch(
      sendMutation(api.endpoints.scanReservation, { body: { qrToken } }),
    );
    if (error && isRetryableError(error)) return { code: "unconfirmed", qrToken };

    const { code, details } = error ?? { code: "collected" };
    return { code, details, handover: selectHandover(getState(), qrToken) };
  };
}
