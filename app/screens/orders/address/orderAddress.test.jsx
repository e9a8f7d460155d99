import { fireEvent, screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../../dev/testing/appHarness";
import { tapText } from "../../../../dev/testing/controls";
import { buildStoreOrder } from "../../../../dev/testing/deliveryFactories";
import { buildPage } from "../../../../dev/testing/factories";
import { startStoreApp } from "../../../../dev/testing/storeScripts";

const harness = setUpAppHarness();
const LOCATION_ROUTE = "POST /deliveries/delivery-1/location";
const PLACE = {
  lat: 33.8869,
  lng: 35.52,
  names: { en: "Achrafieh", ar: "الأشرفية" },
  areas: { en: "Beirut", ar: "بيروت" },
};

async function selectSearchResult(estimate) {
  harness.server.setResponse("GET /places", buildPage([PLACE]));
  harness.server.setResponse("POST /estimates", estimate);
  harness.server.setResponse(LOCATION_ROUTE, buildStoreOrder({ state: "awaiting_acceptance" }));
  await startStoreApp(harness, buildStoreOrder());
  await tapText("Set address");
  fireEvent.changeText(await screen.findByLabelText("Customer's address"), "achrafieh");
  await tapText("Beirut");
}

test("an address from the search shows the order's fee", async () => {
  await selectSearchResult({ distanceKm: 4.2, durationSeconds: 720 });

  expect(await screen.findByText("Total in cash")).toBeOnTheScreen();
  expect(harness.server.getRequests(LOCATION_ROUTE)[0].body).toMatchObject({ lat: PLACE.lat });
});

test("an address over 25 km away asks first, with the duration", async () => {
  await selectSearchResult({ distanceKm: 26, durationSeconds: 3300 });

  await screen.findByText("That takes about 55 min by tuk-tuk.");
  expect(harness.server.getRequests(LOCATION_ROUTE)).toEqual([]);
});

test("an agreement by phone sends the fee that was shown", async () => {
  const route = "POST /deliveries/delivery-1/fee-agreement";
  harness.server.setResponse(route, buildStoreOrder({ state: "searching" }));
  await startStoreApp(harness, buildStoreOrder({ state: "awaiting_acceptance" }));
  await tapText("By phone");

  await tapText("Customer agreed");

  await screen.findByText("Finding driver");
  expect(harness.server.getRequests(route)[0].body.feeLbp).toBe(150_000);
});
