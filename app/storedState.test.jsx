import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../dev/testing/appHarness";
import { buildTrackerFixes } from "../dev/testing/driverFactories";
// These files are AsyncStorage as release 1.0.0 wrote it. Never edit them: add a migration.
import DRIVER_AFTER_TRIP from "../dev/testing/storage-1.0.0/driverAfterTrip.json";
import DRIVER_ON_TRIP from "../dev/testing/storage-1.0.0/driverOnTrip.json";
import RIDER from "../dev/testing/storage-1.0.0/rider.json";

const harness = setUpAppHarness();

async function startWithStorage(storage) {
  await AsyncStorage.multiSet(Object.entries(storage));
  await harness.services.tokenStorage.saveToken("session-token");
  await harness.startApp();
}

function startOfflineWithStorage(storage) {
  harness.services.connectivity.setOnline(false);
  return startWithStorage(storage);
}

function waitForRequest(route, expectedRequest = {}) {
  return waitFor(() => expect(harness.server.getRequests(route)[0]).toMatchObject(expectedRequest));
}

describe("after an update from 1.0.0", () => {
  test("a rider's accepted ride opens offline", async () => {
    await startOfflineWithStorage(RIDER);

    expect(await screen.findByText("M 482913")).toBeOnTheScreen();
  });

  test("a store's order opens offline", async () => {
    await startOfflineWithStorage(RIDER);

    const customerNames = await screen.findAllByText(/Nour Hamdan/, {
      includeHiddenElements: true,
    });
    expect(customerNames).toHaveLength(1);
  });

  test("a queued chat message is sent", async () => {
    await startWithStorage(RIDER);

    await waitForRequest("POST /rides/ride-1/messages", { body: { body: "I am at the gate" } });
  });

  test("an applicant's unsent photo is uploaded", async () => {
    await startWithStorage(RIDER);

    await waitForRequest("PUT /applications/application-1/photos/selfie");
  });

  test("a driver's buffered fixes are uploaded before a new one", async () => {
    const { locationTracker } = harness.services;
    await startWithStorage(DRIVER_ON_TRIP);
    await harness.waitForSocket();
    await waitFor(() => expect(locationTracker.isTracking()).toBe(true));

    await locationTracker.reportFixes(buildTrackerFixes(1, { lat: 34 }));

    const [upload] = [
      ...harness.server.receivedEvents.map(({ payload }) => payload),
      ...harness.server.getRequests("POST /driver/locations").map(({ body }) => body),
    ];
    expect(upload.locations).toMatchObject([{ lat: 33.89 }, { lat: 34 }]);
  });

  test("a driver's offline completion is sent", async () => {
    await startWithStorage(DRIVER_AFTER_TRIP);

    await waitForRequest("POST /rides/ride-1/complete");
  });

  test("every stored key is still read", async () => {
    AsyncStorage.getItem.mockClear();

    await startOfflineWithStorage(RIDER);

    const readKeys = AsyncStorage.getItem.mock.calls.map(([key]) => key);
    expect(readKeys).toEqual(expect.arrayContaining(Object.keys(RIDER)));
  });
});
