import { readSourceFiles } from "../../dev/testing/sourceFiles";
import { i18n, NAMESPACES } from "./i18n";

const RAISED_CODE =
  /(?:Unauthorized|Forbidden|NotFound|Conflict|PayloadTooLarge|InvalidInput|RateLimit|ServiceUnavailable)Error\(\s*"(\w+)"/g;
// The server's error handlers set these, or its code passes them in a variable.
const INDIRECT_CODES = [
  "code_resend_too_soon",
  "too_many_codes",
  "internal_error",
  "payload_too_large",
  "rate_limited",
  // `rate_limited` with its `details.scope`.
  "rate_limited_cancellations",
  "rate_limited_codes",
  "rate_limited_foreign_codes",
];
const LINK_PAGE_CODES = ["link_expired", "trip_ended"];
const CONSOLE_CODES = [
  "account_deleted",
  "active_job",
  "driver_profile_required",
  "flag_required",
  "insufficient_stock",
  "own_account",
  "own_application",
  "rider_role_fixed",
  "stale_application",
  "stale_form",
  "store_owned",
  "store_required",
  "ticket_closed",
  "ticket_required",
  "unknown_store",
];

function readSource(directory, pattern) {
  return readSourceFiles(directory, pattern)
    .map(({ source }) => source)
    .join("\n");
}

function listServerCodes() {
  const matches = readSource("server/zammour", /\.py$/).matchAll(RAISED_CODE);
  return [...new Set([...Array.from(matches, ([, code]) => code), ...INDIRECT_CODES])];
}

function listTranslatedCodes() {
  return NAMESPACES.flatMap((namespace) =>
    Object.keys(i18n.getResource("en", namespace, "errors") ?? {}),
  )
    .filter((key) => !key.endsWith("_one"))
    .map((key) => key.replace(/_other$/, ""));
}

test("every code that the server can return to the app has a translation", () => {
  const scanOutcomeCodes = Object.keys(i18n.getResource("en", "counter", "outcomes"));
  const handledCodes = [
    ...listTranslatedCodes(),
    ...scanOutcomeCodes,
    ...LINK_PAGE_CODES,
    ...CONSOLE_CODES,
  ];

  expect(listServerCodes().filter((code) => !handledCodes.includes(code))).toEqual([]);
});

test("every translated code is set by the server or the app", () => {
  const serverCodes = listServerCodes();
  const appSource = readSource("app", /(?<!\.test)\.jsx?$/);
  const isSet = (code) => serverCodes.includes(code) || appSource.includes(`"${code}"`);

  expect(listTranslatedCodes().filter((code) => !isSet(code))).toEqual([]);
});

test("no code is translated in two namespaces", () => {
  const codes = listTranslatedCodes();

  expect(codes).toEqual([...new Set(codes)]);
});
