import { i18n } from "../locales/i18n";
import { appendNote, isolateLeftToRight, joinDetails } from "./text";

// en-US gives Western digits and comma grouping, which both languages use.
const numberFormat = new Intl.NumberFormat("en-US");
const dollarFormat = new Intl.NumberFormat("en-US", { style: "currency", currency: "USD" });
// An equivalent is rounded to 5 cents.
const DOLLAR_ROUNDING_STEPS = 20;

export function formatNumber(value) {
  return numberFormat.format(value);
}

export function formatCurrency(amountLbp) {
  return i18n.t("units.amount", { amount: formatNumber(amountLbp) });
}

/**
 * Formats 250,000 at 89,500 as "≈ $2.80". `amountUsdCents` is a total's part that is already in
 * dollars. Returns null without an `amountLbp` or a rate.
 */
export function formatDollarEquivalent(amountLbp, lbpPerUsd, amountUsdCents = 0) {
  if (!amountLbp || !lbpPerUsd) return null;
  const stepCount = Math.round((amountLbp * DOLLAR_ROUNDING_STEPS) / lbpPerUsd);
  const dollars = stepCount / DOLLAR_ROUNDING_STEPS + amountUsdCents / 100;
  const amount = isolateLeftToRight(`≈\u00a0${dollarFormat.format(dollars)}`);
  return amountUsdCents ? i18n.t("units.inTotal", { amount }) : amount;
}

/** Formats 250,000 at 89,500 as "250,000 LBP (≈ $2.80)", or as LBP alone without a rate. */
export function formatFare(amountLbp, lbpPerUsd) {
  return appendNote(formatCurrency(amountLbp), formatDollarEquivalent(amountLbp, lbpPerUsd));
}

/** Formats 1250 as "$12.50", and 1200 as "$12". */
export function formatDollars(amountUsdCents) {
  return isolateLeftToRight(dollarFormat.format(amountUsdCents / 100).replace(/\.00$/, ""));
}

export function formatPoints(count) {
  return i18n.t("units.points", { count, value: formatNumber(count) });
}

export function formatKilometers(distanceKm) {
  return i18n.t("units.kilometers", { value: distanceKm.toFixed(1) });
}

/** Rounds to 10 m below 1 km, and to 1 km from 10 km. Billed distances use formatKilometers. */
export function formatDistance(distanceMeters) {
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  if (roundedMeters < 1000) return i18n.t("units.meters", { value: roundedMeters });
  if (roundedMeters < 10_000) return formatKilometers(distanceMeters / 1000);
  return i18n.t("units.kilometers", { value: Math.round(distanceMeters / 1000) });
}

export function roundToMinutes(durationSeconds) {
  return Math.max(1, Math.round(durationSeconds / 60));
}

export function formatDuration(durationSeconds) {
  const minutes = roundToMinutes(durationSeconds);
  if (minutes < 60) return i18n.t("units.minutes", { count: minutes });
  if (minutes % 60 === 0) return i18n.t("units.hours", { hours: minutes / 60 });
  return i18n.t("units.hoursAndMinutes", {
    hours: Math.floor(minutes / 60),
    minutes: minutes % 60,
  });
}

/** Formats 65 as "1:05". */
export function formatCountdown(remainingSeconds) {
  return `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, "0")}`;
}

/** Picks the current language from the API's `{ en, ar }` text. */
export function getLocalizedText(localizedText) {
  return localizedText?.[i18n.language] ?? "";
}

/** Joins the two localised lines of an address into one. Either may be missing. */
export function formatAddress(name, area) {
  return joinDetails(getLocalizedText(name), getLocalizedText(area));
}
