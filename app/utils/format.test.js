import { i18n } from "../locales/i18n";
import {
  formatCountdown,
  formatCurrency,
  formatDistance,
  formatDollarEquivalent,
  formatDuration,
  formatPoints,
} from "./format";

test("an Arabic amount has Western digits and comma grouping", async () => {
  await i18n.changeLanguage("ar");

  expect(formatCurrency(220_000)).toBe("220,000\u00a0ل.ل.");
});

test.each([
  [0, "0 نقطة"],
  [1, "نقطة واحدة"],
  [2, "نقطتان"],
  [3, "3 نقاط"],
  [14, "14 نقطة"],
  [100, "100 نقطة"],
])("%i points take their Arabic plural form", async (count, expectedText) => {
  await i18n.changeLanguage("ar");

  expect(formatPoints(count)).toBe(expectedText);
});

test.each([
  [234, "230\u00a0m"],
  [996, "1.0\u00a0km"],
  [2440, "2.4\u00a0km"],
  [14_400, "14\u00a0km"],
])("a distance of %i m is shown as %s", (distanceMeters, expectedText) => {
  expect(formatDistance(distanceMeters)).toBe(expectedText);
});

test.each([
  [5, "1 min"],
  [660, "11 min"],
  [3600, "1 h"],
  [4500, "1 h 15 min"],
])("a duration of %i s is shown as %s", (durationSeconds, expectedText) => {
  expect(formatDuration(durationSeconds)).toBe(expectedText);
});

test("a countdown pads its seconds", () => {
  expect(formatCountdown(65)).toBe("1:05");
});

test("a dollar equivalent is rounded to 5 cents", () => {
  expect(formatDollarEquivalent(250_000, 89_500)).toContain("≈\u00a0$2.80");
});

test("a dollar equivalent includes a total's dollars unrounded", () => {
  expect(formatDollarEquivalent(250_000, 89_500, 1249)).toContain("≈\u00a0$15.29");
});

test("an amount without a rate has no dollar equivalent", () => {
  expect(formatDollarEquivalent(250_000, null)).toBeNull();
});
