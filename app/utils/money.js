import { calculateDeliveryTotalLbp } from "./deliveries";
import { formatCurrency, formatDollars } from "./format";

/**
 * Cash in two currencies, neither of which is ever converted into the other.
 * @typedef {import("../api/generated/types").Money} Money
 */

/** @returns {Money} The price of the goods of an order or an offer. A ride has none. */
export function getGoodsAmount({ collectAmountLbp, collectAmountUsdCents }) {
  return { amountLbp: collectAmountLbp ?? 0, amountUsdCents: collectAmountUsdCents ?? 0 };
}

/** @returns {Money} What the customer pays: the goods and the fee. */
export function calculateDeliveryTotal(delivery) {
  return { ...getGoodsAmount(delivery), amountLbp: calculateDeliveryTotalLbp(delivery) };
}

/** @param {Money[]} amounts */
export function sumMoney(amounts) {
  return {
    amountLbp: amounts.reduce((sum, { amountLbp }) => sum + amountLbp, 0),
    amountUsdCents: amounts.reduce((sum, { amountUsdCents }) => sum + amountUsdCents, 0),
  };
}

/** @param {Money} money */
export function isZeroAmount({ amountLbp, amountUsdCents }) {
  return amountLbp === 0 && amountUsdCents === 0;
}

/**
 * Joins the amounts that are not zero, as in "150,000 LBP + $12.50".
 * @param {Money} money
 */
export function formatMoney({ amountLbp, amountUsdCents }, formatPounds = formatCurrency) {
  if (!amountUsdCents) return formatPounds(amountLbp);
  const dollars = formatDollars(amountUsdCents);
  return amountLbp ? `${formatPounds(amountLbp)} +\u00a0${dollars}` : dollars;
}
