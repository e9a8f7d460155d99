import { formatQrToken, hasQrTokenLength, normalizeQrToken } from "./qrToken";

test.each(["7KQ4-M9XD-2HTW", " 7kq4 m9xd 2htw\n", "٧KQ٤–M٩XD–٢HTW", "\u200e7KQ4M9XD2HTW"])(
  "%j is normalised to the scanned form",
  (text) => {
    expect(normalizeQrToken(text)).toBe("7KQ4M9XD2HTW");
  },
);

test.each(["", "---", "7KQ4-M9XD-2HT", "WIFI:S:Bakery;P:manakish;;"])(
  "%j does not have a token's length",
  (text) => {
    expect(hasQrTokenLength(text)).toBe(false);
  },
);

test("a token is formatted in groups of four", () => {
  expect(formatQrToken("7KQ4M9XD2HTW")).toBe("7KQ4-M9XD-2HTW");
});
