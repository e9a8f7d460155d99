import { useDebounce } from "use-debounce";
import { useListCustomersQuery } from "../../../api/generated/endpoints";
import { normalizePhone } from "../../../utils/phone";
import { extractDigits } from "../../../utils/text";

const MIN_DIGIT_COUNT = 3;
const MAX_SUGGESTION_COUNT = 3;
const LOOKUP_DELAY_MS = 200;

/**
 * Returns the `customer` whose number is `phoneText`, or else the `suggestions` that contain it.
 * `knownCustomer` needs no lookup. If the lookup fails, the form is filled in by hand.
 */
export function usePastCustomers(phoneText, knownCustomer) {
  const phone = normalizePhone(phoneText, { allowLandline: true });
  const digits = extractDigits(phone ?? phoneText);
  const [debouncedDigits] = useDebounce(digits, LOOKUP_DELAY_MS);
  const isSearchable = Math.min(digits.length, debouncedDigits.length) >= MIN_DIGIT_COUNT;
  // Unlike `currentData`, `data` keeps a selected suggestion while its full number is looked up.
  const { data } = useListCustomersQuery({ phone: debouncedDigits }, { skip: !isSearchable });
  const matches = (isSearchable && data?.items) || [];

  return {
    customer: [knownCustomer, ...matches].find((match) => match?.phone === phone),
    suggestions: phone ? [] : matches.slice(0, MAX_SUGGESTION_COUNT),
  };
}
