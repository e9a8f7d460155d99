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
  expect(parseAmount(text, "lbp")).toBe(250_000);
});

test.each(["", "  ", "0"])("parseAmount reads %j as no amount", (text) => {
  expect(parseAmount(text, "lbp")).toBeNull();
});

test.each(["250", "2.5", "250,00", "25,0000", "1,250.500", "250k", "$5000", "-5000", "1e6"])(
  "validateAmount reports %j as ambiguous",
  (text) => {
    expect(validateAmount(text, { currency: "lbp" })).toMatch("Write the full amount");
  },
);

test("validateAmount reports an amount above the server's limit", () => {
  expect(validateAmount("1,000,000,001", { currency: "lbp" })).toMatch("1,000,000,000\u00a0LBP");
});

test.each([
  ["12", 1200],
  ["$12.5", 1250],
  ["12,50 $", 1250],
  ["١٢٫٥٠", 1250],
  ["8.05 USD", 805],
  [".75", 75],
  ["1,250.00", 125_000],
])("parseAmount reads %j dollars as %i cents", (text, expectedCents) => {
  expect(parseAmount(text, "usd")).toBe(expectedCents);
});

test.each(["12.505", "1.250", "250,000", "12 LBP", "-5"])(
  "validateAmount reports %j dollars as ambiguous",
  (text) => {
    expect(validateAmount(text, { currency: "usd" })).toMatch("Write the amount in dollars");
  },
);
