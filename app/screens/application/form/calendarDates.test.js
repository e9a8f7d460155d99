import { calculateAge, parseDateText, replaceDatePart } from "./calendarDates";

test.each([
  ["14/03/1990", "1990-03-14"],
  ["5/3/1990", "1990-03-05"],
  ["29/02/2000", "2000-02-29"],
])("parseDateText reads %s", (dateText, expected) => {
  expect(parseDateText(dateText)).toBe(expected);
});

test.each([
  "//",
  "14/03/",
  "14/03/90",
  "14/03/0090",
  "0/3/1990",
  "31/04/1990",
  "29/02/1999",
  "03/14/1990",
])("parseDateText rejects %s", (dateText) => {
  expect(parseDateText(dateText)).toBeNull();
});

test.each(["03", "٠٣", "۰۳", " 03.", "031"])(
  "replaceDatePart reads the month %j as 03",
  (input) => {
    expect(replaceDatePart("14//1990", 1, input)).toBe("14/03/1990");
  },
);

test.each(["14/03/1990", "١٤-٠٣-١٩٩٠", "1990-03-14", "14031990"])(
  "replaceDatePart spreads the pasted date %s over the parts",
  (input) => {
    expect(replaceDatePart("//", 0, input)).toBe("14/03/1990");
  },
);

test.each([
  [0, "5", "05//"],
  [0, "1/", "01//"],
  [1, "٣", "/03/"],
  [1, "1-", "/01/"],
])("replaceDatePart completes part %i from the single digit %j", (partIndex, input, expected) => {
  expect(replaceDatePart("//", partIndex, input)).toBe(expected);
});

test.each([
  [0, "3", "3//"],
  [0, "0/", "0//"],
  [1, "1", "/1/"],
  [2, "2", "//2"],
])("replaceDatePart leaves part %i open after %j", (partIndex, input, expected) => {
  expect(replaceDatePart("//", partIndex, input)).toBe(expected);
});

test("replaceDatePart moves a digit typed into a full box to the next one", () => {
  expect(replaceDatePart("14/0/", 0, "143")).toBe("14/03/");
});

test.each([
  ["2027-01-08T21:59:00Z", 17],
  ["2027-01-08T22:00:00Z", 18],
])("calculateAge counts a birthday from midnight in Beirut (%s)", (now, expectedAge) => {
  expect(calculateAge("2009-01-09", Date.parse(now))).toBe(expectedAge);
});
