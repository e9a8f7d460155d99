import { getWritingDirection } from "./text";

test.each([
  ["Yalla, وصلت", "ltr"],
  ["3 دقائق ok", "rtl"],
  ["123", "ltr"],
])("the direction of %j is %s", (text, expectedDirection) => {
  expect(getWritingDirection(text)).toBe(expectedDirection);
});
