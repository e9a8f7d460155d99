import { serverTimeReceived } from "../../api/actions";
import { clockSlice } from "./clockSlice";

function calculateOffset(previousOffsetMs, reading) {
  return clockSlice.reducer({ offsetMs: previousOffsetMs }, serverTimeReceived(reading)).offsetMs;
}

test("the offset corrects a phone clock that is ten minutes fast", () => {
  expect(calculateOffset(0, { serverTimeMs: 1000, sentAtMs: 600_900, receivedAtMs: 601_000 })).toBe(
    -600_000,
  );
});

test("a slow response leaves a correct offset unchanged", () => {
  expect(calculateOffset(0, { serverTimeMs: 1000, sentAtMs: 900, receivedAtMs: 9000 })).toBe(0);
});
