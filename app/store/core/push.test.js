import { waitFor } from "@testing-library/react-native";
import { buildDriverProfile } from "../../../dev/testing/driverFactories";
import { setUpDriverStoreHarness } from "../../../dev/testing/driverStoreHarness";
import { buildRiderRide } from "../../../dev/testing/rideFactories";
import { api } from "../../api/generated/endpoints";
import { endSession } from "./sessionThunks";

const TOKEN_ROUTE = "PUT /me/push-token";

const harness = setUpDriverStoreHarness();
let notifications;

beforeEach(async () => {
  notifications = harness.services.notifications;
  harness.server.setResponse(TOKEN_ROUTE, null);
  await harness.start();
  notifications.getPushToken.mockResolvedValue("device-token");
});

function listRegisteredTokens() {
  return harness.server.getRequests(TOKEN_ROUTE).map(({ body }) => body.token);
}

function goOnline() {
  harness.server.setResponse("PUT /driver/status", buildDriverProfile());
  harness.dispatch(api.endpoints.changeDriverStatus.initiate({ body: { status: "online" } }));
}

function acceptOwnRide() {
  harness.server.emitEvent("ride:update", buildRiderRide("accepted"));
}

test("the permission is not requested at launch", () => {
  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test("nothing is registered without a device token", () => {
  expect(listRegisteredTokens()).toEqual([]);
});

test.each([
  ["going online", goOnline],
  ["a rider's accepted ride", acceptOwnRide],
])("%s requests the permission and registers the token", async (_event, triggerEvent) => {
  triggerEvent();

  await waitFor(() => expect(listRegisteredTokens()).toEqual(["device-token"]));
  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test("an unchanged token is registered once", async () => {
  await harness.fetchQuery("getProfile");
  await harness.fetchQuery("getProfile");
  await harness.fetchQuery("getProfile");

  await waitFor(() => expect(listRegisteredTokens()).toEqual(["device-token"]));
});

test("a failed registration is repeated with the next profile", async () => {
  harness.server.setErrorResponse(TOKEN_ROUTE, 503, "unavailable");
  await harness.fetchQuery("getProfile");
  await waitFor(() => expect(listRegisteredTokens()).toHaveLength(1));
  await Promise.all(harness.dispatch(api.util.getRunningMutationsThunk()));

  await harness.fetchQuery("getProfile");

  await waitFor(() => expect(listRegisteredTokens()).toHaveLength(2));
});

test("sign-out clears the delivered notifications", async () => {
  await notifications.showNotification({ id: "ride-1", title: "The rider cancelled" });

  await harness.dispatch(endSession());

  expect(notifications.listVisibleNotifications()).toEqual([]);
});
