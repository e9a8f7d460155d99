import { waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../../dev/testing/appHarness";
import { buildRiderRide } from "../../../../dev/testing/rideFactories";
import { startWithRide } from "../../../../dev/testing/riderActions";

const harness = setUpAppHarness();

test("a recalculated route replaces the quoted one on the map", async () => {
  const drawLine = jest.spyOn(harness.services.map, "Polyline");
  await startWithRide(harness, "in_progress");
  const route = [33.86, 33.87].map((lat) => ({ lat, lng: 35.51 }));
  const reroute = { route, distanceKm: 1.1, durationSeconds: 180 };

  harness.server.emitEvent("ride:update", buildRiderRide("in_progress", { reroute, version: 99 }));

  await waitFor(() => expect(drawLine.mock.lastCall[0].coordinates).toEqual(route));
});
