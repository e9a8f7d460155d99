import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { normalizeDigits } from "./text";

function parsePhone(text) {
  return parsePhoneNumberFromString(compactPhone(text), "LB");
}

function compactPhone(text) {
  return normalizeDigits(text).replace(/[^\d+]/g, "");
}

export function formatPhone(phone) {
  return parsePhone(phone)?.formatInternational() ?? phone;
}

/** Only a hint for the form: the server validates the number again, and may reject it. */
export function isPlausiblePhone(text) {
  return parsePhone(text)?.isValid() ?? false;
}

export function hasCountryCode(text) {
  return /^(\+|00|961\d{6})/.test(compactPhone(text));
}
