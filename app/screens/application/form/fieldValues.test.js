import { APPLICATION_FIELDS } from "../../../../dev/testing/applicationFactories";
import { convertToApiFields, convertToFormValues, parseField, validateField } from "./fieldValues";

const NOW_MS = Date.parse("2027-01-09T10:00:00Z");

test("the server's fields convert to form values and back", () => {
  expect(convertToApiFields(convertToFormValues(APPLICATION_FIELDS))).toEqual(APPLICATION_FIELDS);
});

test.each([
  ["plate", "m-١٢٣٤٥٦", "M 123456"],
  ["plate", "\u200fم 123 456", "م 123456"],
  ["licenceNumber", " ab 12/٣٤ ", "AB1234"],
  ["town", " Batroun ", "Batroun"],
  ["fullName", "Ali  Hassan", "Ali Hassan"],
])("parseField normalises the %s %j", (name, text, expected) => {
  expect(parseField(name, text)).toBe(expected);
});

test.each([
  ["fullName", "جورج خوري"],
  ["dateOfBirth", "09/01/2009"],
  ["plate", "M - ١٢٣ - ٤٥٦ - 7"],
  ["vehicleColour", "red"],
])("validateField accepts the %s %j", (name, text) => {
  expect(validateField(name, text, NOW_MS)).toBe(true);
});

test.each([
  ["fullName", "  ", "Please fill this in."],
  ["fullName", "Jo", "Use at least 3 characters."],
  ["licenceNumber", "1-2-3", "Use at least 4 characters."],
  ["plate", "M12345678901", "Use at most 12 characters."],
  ["plate", "MM", "Include the numbers too."],
  ["plate", "--", "Include the numbers too."],
  ["dateOfBirth", "31/02/1990", "Enter a real day, month and 4-digit year."],
  ["dateOfBirth", "10/01/2009", "Drivers must be 18 or older."],
  ["dateOfBirth", "10/01/1909", "Please check the year."],
  ["dateOfBirth", "10/01/2090", "Please check the year."],
  ["vehicleColour", "", "Choose your tuk-tuk's colour."],
])("validateField rejects the %s %j", (name, text, expectedMessage) => {
  expect(validateField(name, text, NOW_MS)).toBe(expectedMessage);
});
