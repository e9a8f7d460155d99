import { buildDriverRide, buildRiderRide, buildTime } from "../../../dev/testing/rideFactories";
import {
  MAX_STORED_RIDES,
  rideOutcomeSeen,
  ridesSlice,
  selectActiveRide,
  selectCurrentRide,
  selectRide,
  rideReceived,
} from "./ridesSlice";

const OLD_RIDES = Array.from({ length: 2 * MAX_STORED_RIDES }, (_, index) =>
  buildRiderRide("completed", { id: `old-ride-${index}` }),
);

function reduceActions(...actions) {
  return { rides: actions.reduce(ridesSlice.reducer, undefined) };
}

function receiveRides(...rides) {
  return reduceActions(...rides.map((ride) => rideReceived(ride)));
}

test("an older version does not replace a newer one", () => {
  const state = receiveRides(buildRiderRide("in_progress"), buildRiderRide("accepted"));

  expect(selectRide(state, "ride-1").state).toBe("in_progress");
});

test("a ride that the user drives is not the user's active ride as a rider", () => {
  expect(selectActiveRide(receiveRides(buildDriverRide("accepted")), "rider")).toBeNull();
});

test("a requested ride is not the driver's active ride", () => {
  expect(selectActiveRide(receiveRides(buildDriverRide("requested")), "driver")).toBeNull();
});

test("a ride that the rider left is not active", () => {
  const state = receiveRides(buildRiderRide("in_progress", { riderLeftAt: buildTime() }));

  expect(selectActiveRide(state, "rider")).toBeNull();
});

test("a late event of an earlier ride does not displace the current ride", () => {
  const earlierRide = buildRiderRide("requested", { id: "ride-0", createdAt: buildTime(-60) });

  const state = receiveRides(buildRiderRide("accepted"), earlierRide);

  expect(selectCurrentRide(state).id).toBe("ride-1");
});

test("the number of stored rides is bounded", () => {
  expect(receiveRides(...OLD_RIDES).rides.snapshots).toHaveLength(MAX_STORED_RIDES);
});

test("browsing old rides does not evict an active ride", () => {
  const state = receiveRides(buildDriverRide("accepted"), ...OLD_RIDES);

  expect(selectActiveRide(state, "driver").id).toBe("ride-1");
});

test("an ended ride stays current until its ending is seen", () => {
  const state = receiveRides(
    buildRiderRide("in_progress"),
    buildRiderRide("completed"),
    ...OLD_RIDES,
  );

  expect(selectCurrentRide(state)).toMatchObject({ id: "ride-1", state: "completed" });
});

test("a late event does not reopen a ride whose ending was seen", () => {
  const state = reduceActions(
    rideReceived(buildRiderRide("in_progress")),
    rideReceived(buildRiderRide("completed")),
    rideOutcomeSeen("ride-1"),
    rideReceived(buildRiderRide("dropped_off")),
  );

  expect(selectCurrentRide(state)).toBeUndefined();
});
