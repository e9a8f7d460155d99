import { i18n } from "../locales/i18n";
import { formatDate, formatDateRange, formatDay, formatDayAndTime, isNight } from "./dates";

const NOW_MS = Date.parse("2027-01-09T10:00:00+02:00");

test.each([
  ["2027-01-08T22:05:00Z", "Today, 00:05"],
  ["2027-01-08T21:55:00Z", "Yesterday, 23:55"],
  ["2027-01-04T07:12:00Z", "4 Jan, 09:12"],
  ["2026-01-04T07:12:00Z", "4 Jan 2026, 09:12"],
])("%s is shown by the Beirut day as %s", (time, expectedText) => {
  expect(formatDayAndTime(time, NOW_MS)).toBe(expectedText);
});

test("an Arabic date has the Levantine month and Western digits", async () => {
  await i18n.changeLanguage("ar");

  expect(formatDate("2027-01-18T10:00:00Z")).toBe("18 كانون الثاني");
});

test.each([
  ["a 23-hour day", "2027-03-28", "2027-03-28T21:30:00Z"],
  ["the day before a 25-hour day", "2027-10-29", "2027-10-30T21:30:00Z"],
])("%s is called Yesterday near midnight", (_description, date, now) => {
  expect(formatDay(date, Date.parse(now))).toBe("Yesterday");
});

test.each([
  ["20:59", false],
  ["21:00", true],
  ["05:59", true],
  ["06:00", false],
])("isNight at %s in Beirut is %s", (time, expected) => {
  expect(isNight(`2027-01-09T${time}:00+02:00`)).toBe(expected);
});

test.each([
  ["2027-01-04", "2027-01-10", "4 – 10 Jan"],
  ["2026-12-28", "2027-01-03", "28 Dec – 3 Jan"],
])("the range from %s to %s is shown as %s", (from, to, expectedText) => {
  expect(formatDateRange({ from, to })).toBe(expectedText);
});
