import { fireEvent, screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { openMenuEntry, tapText } from "../../../dev/testing/controls";
import { buildPage, buildUser } from "../../../dev/testing/factories";
import { buildGift, buildReservation, PICKUP_STORE } from "../../../dev/testing/rewardFactories";
import { ApiError } from "../../../dev/testing/scriptedServer";

const RESERVE_ROUTE = "POST /gifts/gift-1/reserve";
const DISTANT_STORE = { id: "store-2", name: "Port Bakery", lat: 34.4367, lng: 35.8497 };

const harness = setUpAppHarness();

beforeEach(async () => {
  const gift = buildGift({ pickupStores: [DISTANT_STORE, PICKUP_STORE] });
  harness.server.setResponse("GET /gifts", buildPage([gift]));
  harness.server.setResponse(RESERVE_ROUTE, buildReservation());
  await harness.startSignedIn(buildUser({ pointsBalance: 120 }));
  openMenuEntry("Points and gifts");
  await tapText("Gifts");
  await tapText("Coffee cup");
});

async function reserveGift() {
  await tapText("Reserve for 100 points");
  await screen.findByText("7KQ4-M9XD-2HTW");
  return harness.server.getRequests(RESERVE_ROUTE)[0].body;
}

test("the nearest store is preselected", async () => {
  expect((await reserveGift()).storeId).toBe(PICKUP_STORE.id);
});

test("the request carries the chosen store and the shown cost", async () => {
  await tapText(DISTANT_STORE.name);

  expect(await reserveGift()).toEqual({ storeId: DISTANT_STORE.id, costPoints: 100 });
});

test("the open sheet shows the new cost after gift_cost_changed", async () => {
  harness.server.setResponse(RESERVE_ROUTE, () => {
    harness.server.setResponse("GET /gifts", buildPage([buildGift({ costPoints: 110 })]));
    throw new ApiError(409, "gift_cost_changed", { costPoints: 110 });
  });

  await tapText("Reserve for 100 points");

  expect(await screen.findByText("Reserve for 110 points")).toBeOnTheScreen();
});

test("the last item being taken leads back to the catalogue", async () => {
  harness.server.setResponse(RESERVE_ROUTE, () => {
    harness.server.setResponse("GET /gifts", buildPage([buildGift({ stock: 0 })]));
    throw new ApiError(409, "out_of_stock");
  });

  await tapText("Reserve for 100 points");

  expect(await screen.findByText("See other gifts")).toBeOnTheScreen();
});

test("a member with too few points can share the invite code", async () => {
  harness.server.emitEvent("user:update", buildUser({ version: 2, pointsBalance: 20 }));

  await tapText("Invite a friend");

  expect(harness.services.links.shareText).toHaveBeenCalledWith(expect.stringContaining("K7M2QX"));
});

test("a reservation hands its store to the maps app", async () => {
  await reserveGift();

  fireEvent.press(screen.getByLabelText("Directions to the store"));

  expect(harness.services.links.openDirections).toHaveBeenCalledWith(PICKUP_STORE);
});

test("My reservations offers a stored code when its list cannot load", async () => {
  await reserveGift();
  fireEvent.press(screen.getByLabelText("Back"));
  await harness.setOnline(false);

  await tapText("My reservations");

  await screen.findByText("This needs a connection");
  expect(screen.getByText("Waiting for you: Coffee cup")).toBeOnTheScreen();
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

test("the gift's sheet closes when SOS opens Help", async () => {
  fireEvent.press(screen.getAllByText("SOS", { includeHiddenElements: true })[0]);

  await tapText("Get help");

  // An open sheet would hide this screen from the query.
  expect(await screen.findByText("How can we help?")).toBeOnTheScreen();
});
