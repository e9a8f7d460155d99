import { i18n } from "../locales/i18n";
import { normalizeDigits } from "./text";

export const DAY_MS = 24 * 60 * 60 * 1000;
const NIGHT_START_HOUR = 21;
const NIGHT_END_HOUR = 6;

function createFormat(locale, options) {
  return new Intl.DateTimeFormat(locale, { timeZone: "Asia/Beirut", ...options });
}

const timeFormat = createFormat("en-GB", { hour: "2-digit", minute: "2-digit", hourCycle: "h23" });
const calendarDayFormat = createFormat("en-GB", {
  day: "2-digit",
  month: "2-digit",
  year: "numeric",
});
const yearFormat = createFormat("en-GB", { year: "numeric" });
// ar-LB has the Levantine month names, and Arabic-Indic digits that formatDate converts.
const dateFormats = {
  en: createFormat("en-GB", { day: "numeric", month: "short" }),
  ar: createFormat("ar-LB", { day: "numeric", month: "long" }),
};

/** Each `time` here is an ISO 8601 string or epoch milliseconds, shown in Beirut time. */
export function formatTime(time) {
  return timeFormat.format(new Date(time));
}

export function getHourOfDay(time) {
  return Number(formatTime(time).split(":")[0]);
}

export function isNight(time) {
  const hour = getHourOfDay(time);
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

export function formatDate(time) {
  return normalizeDigits(dateFormats[i18n.language].format(new Date(time)));
}

/** Formats two calendar dates of one month as "4 – 10 Jan". */
export function formatDateRange({ from, to }) {
  const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${isSameMonth ? Number(from.slice(8)) : formatDate(from)} – ${formatDate(to)}`;
}

export function formatDateWithYear(time) {
  return `${formatDate(time)} ${yearFormat.format(new Date(time))}`;
}

/** Returns the Beirut day of `time` as "2027-01-09". Such a `date` is also a valid `time`. */
export function getCalendarDate(time) {
  return calendarDayFormat.format(new Date(time)).split("/").reverse().join("-");
}

/** Counts in UTC, where every day has 24 hours. */
export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 0 for a Monday and 6 for a Sunday. */
export function getWeekdayIndex(date) {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function isSameDay(firstTime, secondTime) {
  return getCalendarDate(firstTime) === getCalendarDate(secondTime);
}

/** Returns "Today", "Yesterday" or the date, with its year unless that is the current one. */
export function formatDay(time, nowMs) {
  if (isSameDay(time, nowMs)) return i18n.t("dates.today");
  if (isSameDay(time, addDays(getCalendarDate(nowMs), -1))) return i18n.t("dates.yesterday");
  const isCurrentYear = yearFormat.format(new Date(time)) === yearFormat.format(nowMs);
  return isCurrentYear ? formatDate(time) : formatDateWithYear(time);
}

export function formatDayAndTime(time, nowMs) {
  return i18n.t("dates.dayAndTime", { day: formatDay(time, nowMs), time: formatTime(time) });
}
