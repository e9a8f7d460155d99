import { calculateDriverBounds, mergeDriverRows } from "./nearbyDrivers";

/** Merges successive lists of driver IDs, and returns each row as `[id, isAvailable]`. */
function mergeLists(...idLists) {
  return idLists
    .map((ids) => ids.map((id) => ({ id })))
    .reduce((rows, drivers) => mergeDriverRows(rows, drivers), [])
    .map(({ driver, isAvailable }) => [driver.id, isAvailable]);
}

describe("mergeDriverRows", () => {
  test("keeps the displayed order when the server's order changes", () => {
    expect(mergeLists(["a", "b"], ["b", "a"])).toEqual([
      ["a", true],
      ["b", true],
    ]);
  });

  test("updates a driver's details in place", () => {
    const rows = [{ driver: { id: "a", etaSeconds: 60 }, isAvailable: true }];

    expect(mergeDriverRows(rows, [{ id: "a", etaSeconds: 120 }])[0].driver.etaSeconds).toBe(120);
  });

  test("disables the row of a driver who has left", () => {
    expect(mergeLists(["a", "b"], ["b"])).toEqual([
      ["a", false],
      ["b", true],
    ]);
  });

  test("never puts a new driver in a row that was tappable", () => {
    expect(mergeLists(["a"], ["b"])).toEqual([
      ["a", false],
      ["b", true],
    ]);
  });

  test("puts a new driver in a row that was already disabled", () => {
    expect(mergeLists(["a", "b"], ["b"], ["b", "c"])).toEqual([
      ["c", true],
      ["b", true],
    ]);
  });
});

test("calculateDriverBounds ignores a small move of a driver", () => {
  const center = { lat: 33.9, lng: 35.5 };

  expect(calculateDriverBounds(center, [{ lat: 33.9032, lng: 35.5 }])).toEqual(
    calculateDriverBounds(center, [{ lat: 33.904, lng: 35.5 }]),
  );
});
