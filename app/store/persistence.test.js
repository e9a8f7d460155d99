import AsyncStorage from "@react-native-async-storage/async-storage";
import { setUpDriverStoreHarness } from "../../dev/testing/driverStoreHarness";
import { buildPage } from "../../dev/testing/factories";
import { api } from "../api/generated/endpoints";

const PAGE = buildPage([{ id: "place-1" }]);
const SEARCH = { query: "Hamra" };

const { listSavedPlaces, searchPlaces } = api.endpoints;
const harness = setUpDriverStoreHarness();

beforeEach(async () => {
  harness.server.setResponse("GET /me/saved-places", PAGE);
  harness.server.setResponse("GET /places", PAGE);
  await harness.start();
  await harness.dispatch(listSavedPlaces.initiate()).unwrap();
});

function restartOffline() {
  harness.setOnline(false);
  return harness.restart();
}

test("a query's result survives a restart", async () => {
  await restartOffline();

  expect(harness.select(listSavedPlaces.select()).data).toEqual(PAGE);
});

test("a query's result survives a restart after a failed refetch", async () => {
  harness.server.setErrorResponse("GET /me/saved-places", 503, "service_unavailable");
  await harness.fetchQuery("listSavedPlaces");

  await restartOffline();

  expect(harness.select(listSavedPlaces.select()).data).toEqual(PAGE);
});

test("a search's result does not survive a restart", async () => {
  await harness.dispatch(searchPlaces.initiate(SEARCH)).unwrap();

  await restartOffline();

  expect(harness.select(searchPlaces.select(SEARCH)).data).toBeUndefined();
});

test("a restored query keeps its tags", async () => {
  await restartOffline();

  const invalidatedQueries = harness.select((state) =>
    api.util.selectInvalidatedBy(state, ["saved_places"]),
  );

  expect(invalidatedQueries).toMatchObject([{ endpointName: "listSavedPlaces" }]);
});

test("a search's text is not stored", async () => {
  await harness.dispatch(searchPlaces.initiate(SEARCH)).unwrap();

  await restartOffline();

  expect(await AsyncStorage.getItem("persist:api")).not.toContain(SEARCH.query);
});
