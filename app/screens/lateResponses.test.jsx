import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { setUpAppHarness } from "../../dev/testing/appHarness";
import { buildApplication } from "../../dev/testing/applicationFactories";
import { openMenuEntry, tapText } from "../../dev/testing/controls";
import {
  buildDriverProfile,
  buildDriverState,
  buildOffer,
  DRIVER_USER,
} from "../../dev/testing/driverFactories";
import { buildPage } from "../../dev/testing/factories";
import { buildGift, buildReservation } from "../../dev/testing/rewardFactories";
import { buildDriverRide, buildTime } from "../../dev/testing/rideFactories";
import { ApiError } from "../../dev/testing/scriptedServer";
import { buildTicket } from "../../dev/testing/ticketFactories";
import { api } from "../api/generated/endpoints";

const WEEK_SECONDS = 7 * 86_400;
const UNCONFIRMED_TEXT = /We couldn't confirm your last action/;

const harness = setUpAppHarness();

function startDriverApp(driverState) {
  harness.server.setResponse("GET /driver/state", buildDriverState(driverState));
  return harness.startSignedIn({ ...DRIVER_USER, pointsBalance: 120 });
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
  const offer = buildOffer();
  harness.server.setResponse("GET /driver/state", buildDriverState({ offer }));
  harness.server.emitEvent("request:new", offer);
  await screen.findByText("Accept");

  await sendResponse(response);

  expect(screen.getByText("Accept")).toBeOnTheScreen();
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
