import { extractDigits, normalizeSpelling } from "../../../utils/text";

// One or two digits occur in most phone numbers, so such a query matches only an order's `number`.
const MIN_PHONE_DIGITS = 3;

export const EMPTY_FILTER = { query: "", storeId: undefined };

function matchesQuery({ number, customerName, customerPhone }, query) {
  const digits = extractDigits(query);
  if (digits === "" || /\p{L}/u.test(query)) {
    return normalizeSpelling(customerName).includes(normalizeSpelling(query.trim()));
  }
  const phoneDigits = digits.replace(/^0+/, "").replace(/^9610/, "961");
  return (
    digits === String(number) ||
    (digits.length >= MIN_PHONE_DIGITS && customerPhone.includes(phoneDigits))
  );
}

/** Filters active orders on the phone, by the rules that the server applies to finished ones. */
export function filterOrders(orders, { query, storeId }) {
  return orders.filter(
    (order) => (!storeId || order.storeId === storeId) && matchesQuery(order, query),
  );
}
