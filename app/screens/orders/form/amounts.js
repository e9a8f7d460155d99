import { INPUT_RULES } from "../../../api/generated/inputRules";
import { i18n } from "../../../locales/i18n";
import { formatCurrency, formatDollars } from "../../../utils/format";
import { extractDigits, normalizeDigits } from "../../../utils/text";

// The smallest banknote. A lower input, such as "50", could mean 50,000 LBP or $50, so it is
// ambiguous.
const MIN_AMOUNT_LBP = 1000;

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const ZERO_DECIMALS = /[.٫]00$/;
const WHOLE_NUMBER = /^(\d+|\d{1,3}([,.٬٫،'\s])\d{3}(\2\d{3})*)$/;
// Three digits after a full stop could be thousands or mistyped cents, so they do not match.
const DOLLARS_AND_CENTS = /^(\d*|\d[,٬\s]\d{3})(?:[.,٫،](\d{0,2}))?$/;

function parsePounds(numberText) {
  const amountLbp = Number(extractDigits(numberText));
  return WHOLE_NUMBER.test(numberText) && amountLbp >= MIN_AMOUNT_LBP ? amountLbp : NaN;
}

function parseCents(numberText) {
  const match = DOLLARS_AND_CENTS.exec(numberText);
  if (!match) return NaN;
  const [, dollars, cents = ""] = match;
  return Number(extractDigits(dollars) + cents.padEnd(2, "0"));
}

/** Each currency's request field, with the functions for that field's unit: pounds or cents. */
export const CURRENCIES = {
  lbp: {
    field: "collectAmountLbp",
    label: /lbp|l\.?l\.?|ليرة|ل\.?ل\.?/i,
    parse: parsePounds,
    format: formatCurrency,
  },
  usd: {
    field: "collectAmountUsdCents",
    label: /usd|\$|دولار/i,
    parse: parseCents,
    format: formatDollars,
  },
};

/** Returns the amount that `text` states, null for no amount, or NaN if it is ambiguous. */
export function parseAmount(text, currency) {
  const { label, parse } = CURRENCIES[currency];
  const numberText = normalizeDigits(text)
    .replace(DIRECTION_MARKS, "")
    .replace(label, "")
    .trim()
    .replace(ZERO_DECIMALS, "");
  return /^0*$/.test(numberText) ? null : parse(numberText);
}

/** Returns true or the field's error message, as react-hook-form expects. */
export function validateAmount(text, { currency }) {
  const { field, format } = CURRENCIES[currency];
  const { maximum } = INPUT_RULES.createDelivery[field];
  const amount = parseAmount(text, currency);
  if (Number.isNaN(amount)) return i18n.t(`orders:form.amountAmbiguous.${currency}`);
  if (amount > maximum) return i18n.t("orders:form.amountTooLarge", { amount: format(maximum) });
  return true;
}
