import { getErrorMessage } from "./errors";

test.each([
  ["cancellations", "You've cancelled several requests. Wait a few minutes, then try again."],
  ["requests", "Too many attempts. Wait a little and try again."],
])("selects the rate limit message for scope %s", (scope, expectedMessage) => {
  const error = { code: "rate_limited", details: { retryAfterSeconds: 60, scope } };

  expect(getErrorMessage(error)).toBe(expectedMessage);
});
