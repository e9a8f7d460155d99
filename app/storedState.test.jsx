import AsyncStorage from "@react-native-async-storage/async-storage";
import { configureStore } from "@reduxjs/toolkit";
import { screen, waitFor } from "@testing-library/react-native";
import { persistStore } from "redux-persist";
import { setUpAppHarness } from "../dev/testing/appHarness";
import { buildTrackerFixes } from "../dev/testing/driverFactories";
// These files are AsyncStorage as release 1.1.0 wrote it. Never edit them: add a migration.
import DRIVER_AFTER_TRIP from "../dev/testing/storage-1.1.0/driverAfterTrip.json";
import DRIVER_ON_TRIP from "../dev/testing/storage-1.1.0/driverOnTrip.json";
import RIDER from "../dev/testing/storage-1.1.0/rider.json";
import { api } from "./api/generated/endpoints";
import { buildCommandId, selectUnconfirmedCommand } from "./store/core/commandsSlice";
import { createRootReducer } from "./store/rootReducer";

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

/** Returns the slices that `storage` holds, without redux-persist's own `_persist` field. */
function parseStorage(storage) {
  const state = {};
  for (const [storageKey, serializedSlice] of Object.entries(storage)) {
    const fields = Object.entries(JSON.parse(serializedSlice)).filter(
      ([name]) => name !== "_persist",
    );
    state[storageKey.replace("persist:", "")] = Object.fromEntries(
      fields.map(([name, value]) => [name, JSON.parse(value)]),
    );
  }
  return state;
}

function replaceFields(serializedSlice, fields) {
  const entries = Object.entries(fields).map(([name, value]) => [name, JSON.stringify(value)]);
  return JSON.stringify({ ...JSON.parse(serializedSlice), ...Object.fromEntries(entries) });
}

/** Returns the state right after rehydration, before a session prunes or refetches anything. */
async function rehydrateState(storage) {
  await AsyncStorage.multiSet(Object.entries(storage));
  const store = configureStore({ reducer: createRootReducer(), middleware: () => [] });
  await new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor.flush()));
  });
  return store.getState();
}

function waitForRequest(route, expectedRequest = {}) {
  return waitFor(() => expect(harness.server.getRequests(route)[0]).toMatchObject(expectedRequest));
}

describe("after an update from 1.1.0", () => {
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

  test("a driver's reminders of cash and a package are sent", async () => {
    const driver = replaceFields(DRIVER_ON_TRIP["persist:driver"], {
      storeDebts: [{ store: { id: "store-1" }, amountLbp: 600_000 }],
      undeliveredOrder: { id: "delivery-1" },
    });

    await startWithStorage({ ...DRIVER_ON_TRIP, "persist:driver": driver });

    await waitForRequest("POST /debt-reminders", {
      body: { cash: [{ storeId: "store-1", amountLbp: 600_000 }], packageIds: ["delivery-1"] },
    });
  });

  test("a store's failed order is still unresolved", async () => {
    const { deliveries } = await rehydrateState(RIDER);

    expect(deliveries.store["delivery-2"].isFailurePending).toBe(true);
  });

  test("a driver's ended ride and its chat are removed", async () => {
    const [ride] = parseStorage(DRIVER_ON_TRIP).rides.snapshots;
    const snapshots = [{ ...ride, state: "completed", endedAt: ride.startedAt }];
    const chats = [{ rideId: ride.id, messages: [{ body: "Third floor" }], localMessages: [] }];

    const { rides, chat } = await rehydrateState({
      "persist:rides": replaceFields(DRIVER_ON_TRIP["persist:rides"], { snapshots }),
      "persist:chat": replaceFields(DRIVER_ON_TRIP["persist:chat"], { chats }),
    });

    expect([...rides.snapshots, ...chat.chats]).toEqual([]);
  });

  test.each([
    ["rider", RIDER],
    ["driver on a trip", DRIVER_ON_TRIP],
    ["driver after a trip", DRIVER_AFTER_TRIP],
  ])("every stored value of a %s is restored", async (_name, storage) => {
    const expectedState = parseStorage(storage);
    delete expectedState.deliveries.unhandledEndingIds;
    delete expectedState.driver.storeDebts;
    const { snapshots, draftBody } = expectedState.tickets;
    expectedState.tickets = {
      snapshots,
      drafts: draftBody ? { general: { body: draftBody } } : {},
    };

    expect(await rehydrateState(storage)).toMatchObject(expectedState);
  });

  test.each([
    ["saved_places", "listSavedPlaces"],
    ["support", "getPages"],
  ])("the %s tag invalidates the stored %s query", async (tag, endpointName) => {
    const state = await rehydrateState(RIDER);

    expect(api.util.selectInvalidatedBy(state, [tag])).toMatchObject([{ endpointName }]);
  });

  test("an unconfirmed scan keeps its Idempotency-Key", async () => {
    const [[qrToken, idempotencyKey]] = Object.entries(parseStorage(RIDER).counter.idempotencyKeys);

    const state = await rehydrateState(RIDER);

    expect(selectUnconfirmedCommand(state, buildCommandId("/scan", qrToken))).toMatchObject({
      idempotencyKey,
    });
  });
});
