import { waitFor } from "@testing-library/react-native";
import { buildDriverState, buildTrackerFixes } from "../../../dev/testing/driverFactories";
import { setUpDriverStoreHarness } from "../../../dev/testing/driverStoreHarness";
import { buildDriverRide } from "../../../dev/testing/rideFactories";
import { socketStatusChanged } from "../../api/actions";
import { receiveRide } from "../rides/ridesApi";
import { destinationReached, selectArrivedJobId } from "./driverSlice";

const ACKNOWLEDGE_ROUTE = "POST /rides/ride-1/destination/acknowledge";
const CHANGED_RIDE = buildDriverRide("in_progress", { version: 5, destinationChangeCount: 1 });

const harness = setUpDriverStoreHarness();

beforeEach(async () => {
  const acknowledgedRide = { ...CHANGED_RIDE, version: 6, acknowledgedChangeCount: 1 };
  harness.server.setResponse(ACKNOWLEDGE_ROUTE, acknowledgedRide);
  await harness.start({ ride: buildDriverRide("in_progress") });
});

test("a received change is acknowledged", async () => {
  harness.dispatch(receiveRide(CHANGED_RIDE));

  await waitFor(() =>
    expect(harness.server.getRequests(ACKNOWLEDGE_ROUTE)[0]?.body).toEqual({
      destinationChangeCount: 1,
    }),
  );
});

test("a change that follows an offline arrival resumes the trip", async () => {
  harness.dispatch(destinationReached(CHANGED_RIDE.id));

  harness.dispatch(receiveRide(CHANGED_RIDE));

  await waitFor(() => expect(harness.select(selectArrivedJobId)).toBeNull());
});

test("a driver in the background is notified of a change", async () => {
  harness.setForeground(false);
  harness.dispatch(socketStatusChanged(false));
  harness.server.setResponse("GET /driver/state", buildDriverState({ ride: CHANGED_RIDE }));
  harness.server.setResponse("POST /driver/locations", { offer: null, hasNewDestination: true });

  await harness.services.locationTracker.reportFixes(buildTrackerFixes(1));

  await waitFor(() =>
    expect(harness.services.notifications.showNotification).toHaveBeenCalledWith(
      expect.objectContaining({ title: "The destination has changed" }),
    ),
  );
});
