import { describeOutcome } from "./describeOutcome";

const END_TIME = "2027-01-09T07:12:00+00:00";

test.each([
  ["reservation_collected", { collectedAt: END_TIME }, "Already collected", "9 Jan at 09:12"],
  ["reservation_expired", { expiresAt: END_TIME }, "Reservation expired", "9 Jan at 09:12"],
  ["reservation_cancelled", undefined, "Reservation cancelled", "got the points back"],
  ["wrong_store", { storeName: "Port Bakery" }, "Reserved at another store", "Port Bakery"],
  ["unknown_qr_token", undefined, "Not a Zammour gift code", "open their reservation"],
  ["no_counter_store", undefined, "Code not accepted", "isn't linked to a store"],
])("%s has its own title and message", (code, details, expectedTitle, expectedText) => {
  expect(describeOutcome({ code, details })).toMatchObject({
    title: expectedTitle,
    message: expect.stringContaining(expectedText),
  });
});
