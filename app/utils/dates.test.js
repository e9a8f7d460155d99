import { i18n } from "../locales/i18n";
import { formatDate, formatDayAndTime } from "./dates";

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
