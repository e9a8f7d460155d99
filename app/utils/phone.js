// The server's accounts/phone_numbers.py follows the same rules.
import { parsePhoneNumberFromString } from "libphonenumber-js/max";
import { extractDigits, normalizeDigits, removeInvisibleCharacters } from "./text";

// Words before or after the number, such as "Tel:". A single letter is a mistyped digit.
const LABELS = /^[^\d+]*\p{L}{2}|\p{L}{2}\D*$/gu;
const MOBILE_TYPES = ["MOBILE", "FIXED_LINE_OR_MOBILE"];

/**
 * Returns the digits of `text`, after a plus sign if it has an international prefix. Returns "" if
 * it has a letter among its digits.
 */
function compactPhone(text) {
  const visibleText = normalizeDigits(removeInvisibleCharacters(text)).normalize("NFKC");
  const numberText = visibleText.replace(LABELS, "");
  if (/\p{L}/u.test(numberText)) return "";
  const digits = extractDigits(numberText);
  const isInternational = numberText.includes("+") || digits.startsWith("00");
  return isInternational ? `+${digits.replace(/^00/, "")}` : digits;
}

function parsePhone(text) {
  return parsePhoneNumberFromString(compactPhone(text), "LB");
}

export function formatPhone(phone) {
  return parsePhone(phone)?.formatInternational() ?? phone;
}

/** Returns `text` in E.164, or null if it is not a valid number. */
export function normalizePhone(text, { allowLandline = false } = {}) {
  const phone = parsePhone(text);
  const allowedTypes = allowLandline ? [...MOBILE_TYPES, "FIXED_LINE"] : MOBILE_TYPES;
  return allowedTypes.includes(phone?.getType()) ? phone.number : null;
}

export function hasCountryCode(text) {
  return /^(\+|961\d{6})/.test(compactPhone(text));
}
