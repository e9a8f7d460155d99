/** The form holds a date as the text `day/month/year`, any part of which may be unfinished. */
import { DAY_MS, getCalendarDate } from "../../../utils/dates";
import { normalizeDigits } from "../../../utils/text";

export const DATE_PARTS = [
  { name: "day", length: 2, maxFirstDigit: 3 },
  { name: "month", length: 2, maxFirstDigit: 1 },
  { name: "year", length: 4 },
];

export function convertToDateText(isoDate) {
  return isoDate ? isoDate.split("-").reverse().join("/") : "//";
}

/** Pads a day or month of one digit when a separator ends it, or no second digit can follow. */
function completePart(digits, { maxFirstDigit }, hasSeparator) {
  if (!maxFirstDigit || !/^[1-9]$/.test(digits)) return digits;
  return hasSeparator || Number(digits) > maxFirstDigit ? `0${digits}` : digits;
}

/**
 * Puts `input` into one part of `dateText`. A whole date, as when pasted, fills every part. Until
 * the year is begun, excess digits carry over, because input can arrive before the focus moves.
 */
export function replaceDatePart(dateText, partIndex, input) {
  const numbers = normalizeDigits(input).match(/\d+/g) ?? [];
  let parts = dateText.split("/");
  const isYearEmpty = parts.at(-1) === "";
  if (numbers.length !== DATE_PARTS.length) parts[partIndex] = numbers.join("");
  else parts = numbers[0].length === 4 ? numbers.reverse() : numbers;

  let excessDigits = "";
  for (const [index, part] of DATE_PARTS.entries()) {
    const digits = parts[index] + excessDigits;
    const hasSeparator = index === partIndex && /[-/., ]$/.test(input);
    parts[index] = completePart(digits.slice(0, part.length), part, hasSeparator);
    excessDigits = isYearEmpty ? digits.slice(part.length) : "";
  }
  return parts.join("/");
}

/** Returns the date in ISO 8601, or null when it is unfinished or not in the calendar. */
export function parseDateText(dateText) {
  if (!/^\d{1,2}\/\d{1,2}\/\d{4}$/.test(dateText)) return null;
  const [day, month, year] = dateText.split("/").map((part) => part.padStart(2, "0"));
  const isoDate = `${year}-${month}-${day}`;
  // Date.UTC carries an overflowing day or month into the next month or year.
  return new Date(Date.UTC(year, month - 1, day)).toISOString().startsWith(isoDate)
    ? isoDate
    : null;
}

/** Counts the days from the date in Beirut to `isoDate`. A past date gives a negative count. */
export function countDaysUntil(isoDate, nowMs) {
  return (Date.parse(isoDate) - Date.parse(getCalendarDate(nowMs))) / DAY_MS;
}

/** Counts whole years up to the date in Beirut, as the server does. */
export function calculateAge(isoDate, nowMs) {
  const [birthYear, birthMonth, birthDay] = isoDate.split("-").map(Number);
  const [year, month, day] = getCalendarDate(nowMs).split("-").map(Number);
  const isBeforeBirthday = month < birthMonth || (month === birthMonth && day < birthDay);
  return year - birthYear - (isBeforeBirthday ? 1 : 0);
}
