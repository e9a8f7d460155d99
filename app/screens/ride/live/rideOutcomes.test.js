import { buildRiderRide, buildTime } from "../../../../dev/testing/rideFactories";
import { getOutcomePresentation } from "./rideOutcomes";

function buildPresentation(stage, overrides) {
  return getOutcomePresentation(buildRiderRide(stage, overrides), Date.now());
}

test("an expired request returns to the same trip's picker, above its estimate", () => {
  const params = {
    pickup: { lat: 33.8959, lng: 35.4822, names: { en: "Hamra Street" } },
    destination: { lat: 33.8869, lng: 35.5197, names: { en: "Sassine Square" } },
  };

  expect(buildPresentation("expired").routes).toMatchObject([
    { name: "Estimate", params },
    { name: "DriverPicker", params },
  ]);
});

test.each([
  ["driver", "declined", "Karim can't take this ride."],
  ["driver", "cancelled", "Karim cancelled the ride."],
  ["rider", "cancelled", "You cancelled your request to Karim."],
])("the picker says that the %s %s", (cancelledBy, cancelReason, expectedNotice) => {
  const { routes } = buildPresentation("cancelled", { cancelledBy, cancelReason });

  expect(routes.at(-1).params.notice).toBe(expectedNotice);
});

test.each(["rider", "reviewer"])(
  "an accepted ride that the %s cancels opens no picker",
  (cancelledBy) => {
    expect(buildPresentation("cancelled", { cancelledBy, acceptedAt: buildTime() })).toEqual({
      message: expect.stringContaining("cancelled"),
    });
  },
);

test("a request that expired an hour ago opens no picker", () => {
  expect(buildPresentation("expired", { endedAt: buildTime(-3600) })).toEqual({
    message: "Karim didn't answer in time.",
  });
});

test("a ride that the rider left shows its fare instead of a receipt", () => {
  expect(buildPresentation("completed", { riderLeftAt: buildTime() })).toEqual({
    message: expect.stringMatching(/fixed at 220,000/),
  });
});
