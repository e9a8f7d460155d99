import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import App from "../../../App";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { silenceConsoleErrors } from "../../../dev/testing/consoleErrors";
import { buildDriverState, DRIVER_USER } from "../../../dev/testing/driverFactories";
import { buildUser } from "../../../dev/testing/factories";

const harness = setUpAppHarness();
silenceConsoleErrors();

beforeEach(async () => {
  harness.server.setResponse("GET /me", buildUser());
  await harness.services.tokenStorage.saveToken("session-token");
});

function mockFailure(service, methodName) {
  return jest.spyOn(service, methodName).mockImplementation(() => {
    throw new Error(`${methodName} failed`);
  });
}

describe.each([
  ["a screen throws", "map", "MapView"],
  ["the keystore cannot be read", "tokenStorage", "loadToken"],
])("when %s", (_cause, serviceName, methodName) => {
  let failingMethod;

  beforeEach(async () => {
    failingMethod = mockFailure(harness.services[serviceName], methodName);
    render(<App services={harness.services} />);
    await screen.findByText("Zammour has stalled");
  });

  test("an emergency number is one tap away", () => {
    fireEvent.press(screen.getByText("140"));

    expect(harness.services.links.openDialer).toHaveBeenCalledWith("140");
  });

  test("the server receives a report", async () => {
    await waitFor(() => expect(harness.server.getRequests("POST /app-errors")).toHaveLength(1));
  });

  test("a restart keeps the user signed in", async () => {
    failingMethod.mockRestore();

    fireEvent.press(screen.getByText("Restart Zammour"));

    expect(await screen.findByText("Where to?")).toBeOnTheScreen();
  });

  test("a second failure offers to sign out", async () => {
    fireEvent.press(screen.getByText("Restart Zammour"));
    const signOutButton = await screen.findByText("Sign out");
    failingMethod.mockRestore();

    fireEvent.press(signOutButton);

    expect(await screen.findByText("Skip")).toBeOnTheScreen();
  });
});

test("a driver is still tracked behind the recovery screen", async () => {
  const { locationTracker, map } = harness.services;
  harness.server.setResponse("GET /driver/state", buildDriverState());
  await harness.startSignedIn(DRIVER_USER);
  await waitFor(() => expect(locationTracker.isTracking()).toBe(true));

  mockFailure(map, "MapView");
  screen.rerender(<App services={{ ...harness.services }} />);
  await screen.findByText("Zammour has stalled");

  expect(locationTracker.isTracking()).toBe(true);
});
