import { fireEvent, screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../../dev/testing/appHarness";
import { buildDriverLocationEvent, buildTime } from "../../../../dev/testing/rideFactories";
import { startWithRide, tapLabel } from "../../../../dev/testing/riderActions";

const harness = setUpAppHarness();

function getMap() {
  return screen.getByTestId("map");
}

function getVehicleTransform() {
  const vehicle = screen.getAllByTestId("vehicle-marker", { includeHiddenElements: true }).at(-1);
  return vehicle.find(({ props }) => props.transform).props.transform;
}

/** Emits the fix of `minute`, and waits until it is rendered. */
async function moveDriver(minute, position) {
  const timing = { recordedAt: buildTime(minute * 60), etaSeconds: (20 - minute) * 60 };
  harness.server.emitEvent("driver:location", buildDriverLocationEvent({ ...timing, ...position }));
  await screen.findByLabelText(`Arriving in ${20 - minute} min`);
}

test("the camera keeps a driver who leaves the route in view", async () => {
  await startWithRide(harness, "in_progress");

  await moveDriver(1, { lat: 33.95, lng: 35.5 });

  const { latitude, latitudeDelta } = getMap().props.region;
  expect(latitude + latitudeDelta / 2).toBeGreaterThan(33.95);
});

test("the recentre button resumes following after a pan", async () => {
  await startWithRide(harness, "in_progress");
  fireEvent(getMap(), "pan");
  expect(getMap().props.isFollowing).toBe(false);

  await tapLabel("Recentre the map");

  expect(getMap().props.isFollowing).toBe(true);
});

test.each([
  ["west", [270], true],
  ["west and then east", [270, 90], false],
  ["west and then almost north", [270, 5], true],
])("a tuk-tuk that heads %s (%j) is mirrored: %s", async (_case, headings, isMirrored) => {
  await startWithRide(harness, "in_progress");

  for (const [index, heading] of headings.entries()) await moveDriver(index + 1, { heading });

  expect(getVehicleTransform().includes("scale(-1 1)")).toBe(isMirrored);
});
