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

/** A hint for the form. The server decides which numbers it accepts. */
export function isPlausiblePhone(text) {
  return parsePhone(text)?.isValid() ?? false;
}

export function hasCountryCode(text) {
  return /^(\+|00|961\d{6})/.test(compactPhone(text));
}
