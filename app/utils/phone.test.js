import INPUT_CASES from "../../server/tests/helpers/input_cases.json";
import { normalizePhone } from "./phone";

test.each(INPUT_CASES.phones)("%j is normalised to %s, as on the server", (text, expected) => {
  expect(normalizePhone(text)).toBe(expected);
});

test("a landline is valid when allowed", () => {
  expect(normalizePhone("01 654 321", { allowLandline: true })).toBe("+9611654321");
});
