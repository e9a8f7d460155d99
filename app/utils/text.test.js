import INPUT_CASES from "../../server/tests/helpers/input_cases.json";
import {
  getFirstName,
  getInitial,
  getWritingDirection,
  hasVisibleCharacters,
  isolatePhoneNumbers,
} from "./text";

test.each([
  ["Yalla, وصلت", "ltr"],
  ["3 دقائق ok", "rtl"],
  ["123", "ltr"],
])("the direction of %j is %s", (text, expectedDirection) => {
  expect(getWritingDirection(text)).toBe(expectedDirection);
});

test.each(INPUT_CASES.firstNames)("the first name of %j is %j", (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});

test.each(INPUT_CASES.initials)("the initial of %j is %j", (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});

test.each(INPUT_CASES.blankTexts)("%j has no visible characters", (text) => {
  expect(hasVisibleCharacters(text)).toBe(false);
});

test.each(INPUT_CASES.groupedPhones)("%s is isolated inside Arabic text", (phone) => {
  expect(isolatePhoneNumbers(`رقمي ${phone}.`, "ltr")).toBe(`رقمي \u2066${phone}\u2069.`);
});

test.each(["دفعت 250,000 من 1000000", "رقمي \u206670 123 456\u2069", "Call 70 123 456"])(
  "%j needs no isolation",
  (text) => {
    expect(isolatePhoneNumbers(text, "ltr")).toBe(text);
  },
);
