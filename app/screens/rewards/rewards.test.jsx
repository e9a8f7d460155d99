import { fireEvent, screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { buildPage, buildUser } from "../../../dev/testing/factories";
import { buildGift, buildReservation, PICKUP_STORE } from "../../../dev/testing/rewardFactories";
import { Refusal } from "../../../dev/testing/scriptedServer";

const RESERVE_ROUTE = "POST /gifts/gift-1/reserve";
const DISTANT_STORE = { id: "store-2", name: "Port Bakery", lat: 34.4367, lng: 35.8497 };

const harness = setUpAppHarness();

beforeEach(async () => {
  const gift = buildGift({ pickupStores: [DISTANT_STORE, PICKUP_STORE] });
  harness.server.setResponse("GET /gifts", buildPage([gift]));
  harness.server.setResponse(RESERVE_ROUTE, buildReservation());
  await harness.startSignedIn(buildUser({ pointsBalance: 120 }));
  fireEvent.press(screen.getByText("Points and gifts", { includeHiddenElements: true }));
  fireEvent.press(await screen.findByText("Gifts"));
  fireEvent.press(await screen.findByText("Coffee cup"));
});

async function reserveGift() {
  fireEvent.press(await screen.findByText("Reserve for 100 points"));
  await screen.findByText("7KQ4-M9XD-2HTW");
  return harness.server.getRequests(RESERVE_ROUTE)[0].body;
}

test("the nearest store is preselected", async () => {
  expect((await reserveGift()).storeId).toBe(PICKUP_STORE.id);
});

test("the request carries the chosen store and the shown cost", async () => {
  fireEvent.press(await screen.findByText(DISTANT_STORE.name));

  expect(await reserveGift()).toEqual({ storeId: DISTANT_STORE.id, costPoints: 100 });
});

test("the open sheet shows the new cost after gift_cost_changed", async () => {
  harness.server.setResponse(RESERVE_ROUTE, () => {
    harness.server.setResponse("GET /gifts", buildPage([buildGift({ costPoints: 110 })]));
    throw new Refusal(409, "gift_cost_changed", { costPoints: 110 });
  });

  fireEvent.press(await screen.findByText("Reserve for 100 points"));

  expect(await screen.findByText("Reserve for 110 points")).toBeOnTheScreen();
});

test("a reservation that was collected while offline updates on reconnection", async () => {
  await reserveGift();
  await harness.setOnline(false);
  harness.server.setResponse("GET /reservations/active", buildPage());
  harness.server.setResponse(
    "GET /reservations/reservation-1",
    buildReservation({ version: 2, state: "collected", collectedAt: "2099-01-05T10:00:00Z" }),
  );

  await harness.setOnline(true);

  expect(await screen.findByText("Enjoy your gift!")).toBeOnTheScreen();
});
