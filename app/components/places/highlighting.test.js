import { splitByMatches } from "./highlighting";

test.each([
  ["a prefix in another case", "Kfar Aabida", "KF", ["Kfar"]],
  ["words in another order", "Makassed Hospital", "hosp  mak", ["Makassed", "Hospital"]],
  ["an accented, hyphenated name", "Hôtel-Dieu de France", "hotel dieu", ["Hôtel", "Dieu"]],
  ["Arabic without article, hamza and ta marbuta", "ساحة الأشرفية", "اشرفيه", ["الأشرفية"]],
  ["a query with a direction mark", "زحلة", "\u200fزح", ["زحلة"]],
  ["nothing for another script", "Zahle", "زحلة", []],
  ["nothing for pattern characters", "Zahle", ".* (", []],
])("splitByMatches marks %s", (_name, placeName, query, expectedWords) => {
  const matches = splitByMatches(placeName, query).filter(({ isMatch }) => isMatch);

  expect(matches.map(({ text }) => text)).toEqual(expectedWords);
});

test("splitByMatches keeps every character of the name", () => {
  const parts = splitByMatches("Hôtel-Dieu, Beirut", "dieu");

  expect(parts.map(({ text }) => text).join("")).toBe("Hôtel-Dieu, Beirut");
});
