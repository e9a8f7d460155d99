import { INPUT_RULES } from "../../api/generated/inputRules";
import { i18n } from "../../locales/i18n";
import { formatCurrency } from "../../utils/format";
import { normalizeDigits } from "../../utils/text";

// The smallest banknote. A lower input, such as "50", could mean 50,000 LBP or $50, so it is
// ambiguous.
const MIN_AMOUNT_LBP = 1000;
const MAX_AMOUNT_LBP = INPUT_RULES.createDelivery.collectAmountLbp.maximum;

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const CURRENCY_LABEL = /lbp|l\.?l\.?|ليرة|ل\.?ل\.?/i;
const ZERO_DECIMALS = /[.٫]00$/;
const WHOLE_NUMBER = /^(\d+|\d{1,3}([,.٬٫،'\s])\d{3}(\2\d{3})*)$/;

/** Returns the LBP amount that `text` states, null for no amount, or NaN if it is ambiguous. */
export function parseAmount(text) {
  const numberText = normalizeDigits(text)
    .replace(DIRECTION_MARKS, "")
    .replace(CURRENCY_LABEL, "")
    .trim()
    .replace(ZERO_DECIMALS, "");
  if (/^0*$/.test(numberText)) return null;
  const amountLbp = Number(numberText.replace(/\D/g, ""));
  return WHOLE_NUMBER.test(numberText) && amountLbp >= MIN_AMOUNT_LBP ? amountLbp : NaN;
}

/** Returns true or the field's error message, as react-hook-form expects. */
export function validateAmount(text) {
  const amountLbp = parseAmount(text);
  if (Number.isNaN(amountLbp)) return i18n.t("orders:form.amountAmbiguous");
  if (amountLbp > MAX_AMOUNT_LBP) {
    return i18n.t("orders:form.amountTooLarge", { amount: formatCurrency(MAX_AMOUNT_LBP) });
  }
  return true;
}
