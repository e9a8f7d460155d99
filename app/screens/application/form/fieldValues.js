import { INPUT_RULES } from "../../../api/generated/inputRules";
import { i18n } from "../../../locales/i18n";
import { normalizeDigits } from "../../../utils/text";
import { buildFieldRules } from "../../../utils/validation";
import { FIELD_NAMES } from "../items";
import { calculateAge, convertToDateText, parseDateText } from "./calendarDates";

const RULES = INPUT_RULES.updateApplication;

export const MINIMUM_AGE = RULES.dateOfBirth.minimumAge;

function normalizeCode(text) {
  return normalizeDigits(text)
    .replace(/[^\p{L}\d]/gu, "")
    .toUpperCase();
}

function normalizePlate(text) {
  return (normalizeCode(text).match(/\d+|\D+/g) ?? []).join(" ");
}

const PARSERS = { dateOfBirth: parseDateText, licenceNumber: normalizeCode, plate: normalizePlate };

/** Returns the value that the server stores for the typed `text`. */
export function parseField(name, text) {
  return PARSERS[name] ? PARSERS[name](text) : text.trim().replace(/\s+/g, " ");
}

export function convertToFormValues(fields) {
  const values = Object.fromEntries(FIELD_NAMES.map((name) => [name, fields[name] ?? ""]));
  return { ...values, dateOfBirth: convertToDateText(fields.dateOfBirth) };
}

export function convertToApiFields(formValues, fieldNames = FIELD_NAMES) {
  return Object.fromEntries(fieldNames.map((name) => [name, parseField(name, formValues[name])]));
}

function validateDateOfBirth(isoDate, nowMs) {
  if (!isoDate) return i18n.t("application:validation.invalidDate");
  const age = calculateAge(isoDate, nowMs);
  if (age < 0 || age > RULES.dateOfBirth.maximumAge) {
    return i18n.t("application:validation.checkYear");
  }
  return (
    age >= MINIMUM_AGE || i18n.t("application:validation.tooYoung", { minimumAge: MINIMUM_AGE })
  );
}

/** Returns true or a message, as react-hook-form expects. */
export function validateField(name, text, nowMs) {
  const value = parseField(name, text);
  if (name === "dateOfBirth") return validateDateOfBirth(value, nowMs);
  if (name === "vehicleColour") return value !== "" || i18n.t("application:validation.chooseColor");

  const { minLength, maxLength, pattern } = RULES[name];
  if (text.trim() && pattern && !new RegExp(pattern).test(value)) {
    return i18n.t("application:validation.needsDigits");
  }
  if (value && [...value].length < minLength) {
    return i18n.t("application:validation.minLength", { minLength });
  }
  return buildFieldRules({ isRequired: true, maxLength }).validate(value);
}
