import { normalizeDigits } from "./text";

export const QR_TOKEN_LENGTH = 12;

/** Gives a typed token the form of a scanned one, so that both share an Idempotency-Key. */
export function normalizeQrToken(text) {
  return normalizeDigits(text)
    .toUpperCase()
    .replace(/[^A-Z\d]/g, "");
}

export function hasQrTokenLength(text) {
  return normalizeQrToken(text).length === QR_TOKEN_LENGTH;
}

/** Formats "7KQ4M9XD2HTW" as "7KQ4-M9XD-2HTW". */
export function formatQrToken(qrToken) {
  return qrToken.match(/.{1,4}/g).join("-");
}
