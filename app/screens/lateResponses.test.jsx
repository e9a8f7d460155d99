import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { setUpAppHarness } from "../../dev/testing/appHarness";
import { buildApplication } from "../../dev/testing/applicationFactories";
import { openMenuEntry, tapText } from "../../dev/testing/controls";
import {
  buildActiveOrderPage,
  buildStoreOrder,
  buildUndeliveredOrder,
} from "../../dev/testing/deliveryFactories";
import {
  buildDriverProfile,
  buildDriverState,
  buildOffer,
  DRIVER_USER,
} from "../../dev/testing/driverFactories";
import { buildPage } from "../../dev/testing/factories";
import { buildGift, buildReservation } from "../../dev/testing/rewardFactories";
import { buildDriverRide, buildRiderRide, buildTime } from "../../dev/testing/rideFactories";
import { serveRide } from "../../dev/testing/rideScripts";
import { ApiError } from "../../dev/testing/scriptedServer";
import { buildTicket } from "../../dev/testing/ticketFactories";
import { api } from "../api/generated/endpoints";

const WEEK_SECONDS = 7 * 86_400;
const UNCONFIRMED_TEXT = /We couldn't confirm your last action/;

const LEFT_RIDE_TICKET = buildTicket({ kind: "left_ride", body: "" });

const harness = setUpAppHarness();

function startDriverApp(driverState, userOverrides) {
  harness.server.setResponse("GET /driver/state", buildDriverState(driverState));
  return harness.startSignedIn({ ...DRIVER_USER, pointsBalance: 120, ...userOverrides });
}

async function receiveOffer() {
  const offer = buildOffer({ rideId: "ride-2" });
  harness.server.setResponse("GET /driver/state", buildDriverState({ offer }));
  harness.server.emitEvent("request:new", offer);
  await screen.findAllByText("Accept", { includeHiddenElements: true });
}

/** Returns the function that sends the response to `route`: a JSON value or an ApiError. */
function deferResponse(route) {
  let resolveResponse;
  const deferredResponse = new Promise((resolve) => (resolveResponse = resolve));
  harness.server.setResponse(route, async () => {
    const response = await deferredResponse;
    if (response instanceof ApiError) throw response;
    return response;
  });

  return async (response) => {
    const { store } = screen.UNSAFE_getByType(Provider).props;
    await waitFor(() => expect(harness.server.getRequests(route)).toHaveLength(1));
    const runningMutations = store.dispatch(api.util.getRunningMutationsThunk());
    resolveResponse(response);
    await act(() => Promise.all(runningMutations));
  };
}

async function sendTicket() {
  openMenuEntry("Help and safety");
  fireEvent.changeText(await screen.findByLabelText("What do you need help with?"), "A flat tyre");
  await tapText("Send");
}

async function requestCode() {
  openMenuEntry("Settings");
  await tapText("Change number");
  fireEvent.changeText(await screen.findByLabelText("New mobile number"), "03 654 321");
  await tapText("Send code");
}

async function reserveGift() {
  harness.server.setResponse("GET /gifts", buildPage([buildGift()]));
  openMenuEntry("Points and gifts");
  await tapText("Gifts");
  await tapText("Coffee cup");
  await tapText("Reserve for 100 points");
}

/** Stores `state` for the slice `name` in redux-persist's format, which serializes each field. */
function storeSlice(name, state) {
  const fields = Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)]);
  return AsyncStorage.setItem(`persist:${name}`, JSON.stringify(Object.fromEntries(fields)));
}

function startLicenceUpdate() {
  return tapText(/Licence expires/);
}

test.each([
  ["POST /tickets", sendTicket, buildTicket()],
  ["POST /auth/code", requestCode, { phone: "+9613654321", resendAfterSeconds: 60 }],
  ["POST /gifts/gift-1/reserve", reserveGift, buildReservation()],
  ["POST /applications/updates", startLicenceUpdate, buildApplication()],
])("a late response to %s does not cover an offer", async (route, sendRequest, response) => {
  const sendResponse = deferResponse(route);
  const licenceExpiresOn = buildTime(WEEK_SECONDS).slice(0, 10);
  await startDriverApp({ profile: buildDriverProfile({ licenceExpiresOn }) });
  await sendRequest();
  await receiveOffer();

  await sendResponse(response);

  expect(screen.getByText("Accept")).toBeOnTheScreen();
});

describe("a late response to Send again", () => {
  beforeEach(async () => {
    const sendResponse = deferResponse("POST /deliveries/delivery-1/resend");
    const failedOrder = buildUndeliveredOrder({ debt: null });
    harness.server.setResponse("GET /deliveries/active", buildActiveOrderPage([failedOrder]));
    await startDriverApp({}, { roles: ["rider", "driver", "store"] });
    openMenuEntry("My store");
    await tapText("Send again");
    await receiveOffer();
    const newOrder = buildStoreOrder({ id: "delivery-2", number: 13 });
    harness.server.setResponse("GET /deliveries/active", buildActiveOrderPage([newOrder]));
    await sendResponse(newOrder);
  });

  test("does not cover an offer", () => {
    expect(screen.getByText("Accept")).toBeOnTheScreen();
  });

  test("opens the new order when the offer has closed", async () => {
    harness.server.setResponse("GET /driver/state", buildDriverState());

    await tapText("Decline");

    expect(await screen.findByText("Order 13")).toBeOnTheScreen();
  });
});

describe("the ticket of a ride that was left from the SOS sheet", () => {
  let sendResponse;

  beforeEach(async () => {
    sendResponse = deferResponse("POST /rides/ride-1/leave");
    serveRide(harness.server, buildRiderRide("in_progress"));
    await startDriverApp();
    await screen.findByLabelText("Plate M 482913");
    await tapText("SOS");
    await tapText("I have left this ride");
    await tapText("Yes, I have left");
  });

  test("replaces the open sheet", async () => {
    await sendResponse(LEFT_RIDE_TICKET);

    expect(await screen.findByText("We have your request")).toBeOnTheScreen();
  });

  test("does not open after the user has moved to another screen", async () => {
    await tapText("Get help");
    await screen.findByText("Write to us");

    await sendResponse(LEFT_RIDE_TICKET);

    expect(screen.getByText("Write to us")).toBeOnTheScreen();
  });

  test("does not cover an offer that arrived under the sheet", async () => {
    await receiveOffer();

    await sendResponse(LEFT_RIDE_TICKET);

    expect(await screen.findByText("Accept")).toBeOnTheScreen();
  });
});

describe("a photo that is recovered late after a launch", () => {
  let resolvePhotoUri;

  beforeEach(async () => {
    const application = { snapshot: buildApplication(), pickingKind: "selfie" };
    await storeSlice("application", application);
    harness.services.photos.recoverPickedPhoto.mockReturnValue(
      new Promise((resolve) => (resolvePhotoUri = resolve)),
    );
    await startDriverApp();
    await screen.findByRole("switch");
  });

  function recoverPhoto() {
    return act(async () => resolvePhotoUri("file:///cache/recovered.jpg"));
  }

  test("opens the application above the launch screen", async () => {
    await recoverPhoto();

    expect(screen.getByText("Step 1 of 4")).toBeOnTheScreen();
  });

  test("does not cover an offer", async () => {
    await receiveOffer();

    await recoverPhoto();

    expect(screen.getByText("Accept")).toBeOnTheScreen();
  });

  test("does not cover a drawer screen that the user has opened", async () => {
    openMenuEntry("Settings");

    await recoverPhoto();

    expect(screen.getByText("Change number")).toBeOnTheScreen();
  });

  test("does not cover a stack screen that the user has opened", async () => {
    await tapText("SOS");
    await tapText("Get help");

    await recoverPhoto();

    expect(screen.getByText("Write to us")).toBeOnTheScreen();
  });
});

test("a lost response is not reported after an event has shown its result", async () => {
  const sendResponse = deferResponse("POST /rides/ride-1/arrive");
  await startDriverApp({ ride: buildDriverRide("accepted") });
  await tapText("Arrived");
  harness.server.emitEvent("ride:update", buildDriverRide("arriving"));
  await waitFor(() => expect(screen.queryByText("Navigate")).toBeNull());

  await sendResponse(new ApiError(504, "service_unavailable"));

  expect(screen.queryByText(UNCONFIRMED_TEXT)).toBeNull();
});

test("a lost response is reported as unconfirmed after the user has closed its screen", async () => {
  const sendResponse = deferResponse("POST /auth/code");
  await startDriverApp();
  await requestCode();
  fireEvent.press(screen.getByLabelText("Back"));

  await sendResponse(new ApiError(504, "service_unavailable"));

  expect(screen.getByText(UNCONFIRMED_TEXT)).toBeOnTheScreen();
});
