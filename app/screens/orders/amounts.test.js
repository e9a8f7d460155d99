import { parseAmount, validateAmount } from "./amounts";

test.each([
  "250000",
  "250,000",
  "250 000",
  "250\u202f000",
  "250.000",
  "250,000.00",
  " 250,000 LBP ",
  "L.L. 250,000",
  "٢٥٠٠٠٠",
  "٢٥٠٬٠٠٠",
  "\u200f۲۵۰،۰۰۰ ل.ل.",
])("parseAmount reads %j as 250,000", (text) => {
  expect(parseAmount(text)).toBe(250_000);
});

test.each(["", "  ", "0"])("parseAmount reads %j as no amount", (text) => {
  expect(parseAmount(text)).toBeNull();
});

test.each(["250", "2.5", "250,00", "25,0000", "1,250.500", "250k", "$5000", "-5000", "1e6"])(
  "validateAmount reports %j as ambiguous",
  (text) => {
    expect(validateAmount(text)).toMatch("Write the full amount");
  },
);

test("validateAmount reports an amount above the server's limit", () => {
  expect(validateAmount("1,000,000,001")).toMatch("1,000,000,000 LBP");
});
