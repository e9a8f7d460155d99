import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createPermissionHook } from "expo";
import { View } from "react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { openMenuEntry, tapText, tapTextOnMount } from "../../../dev/testing/controls";
import { buildUser } from "../../../dev/testing/factories";
import { buildReservation, PICKUP_STORE } from "../../../dev/testing/rewardFactories";
import { ApiError } from "../../../dev/testing/scriptedServer";
import { playHaptic } from "../../services/haptics";

jest.mock("../../services/haptics");

const BEIRUT_NOON = "2026-06-15T09:00:00Z";
const RESERVATION = buildReservation({ state: "collected", collectedAt: BEIRUT_NOON });
// Only Date is faked, because the scripted server needs real timers.
const REAL_TIMER_APIS = [
  "setTimeout",
  "clearTimeout",
  "setInterval",
  "clearInterval",
  "setImmediate",
  "clearImmediate",
  "nextTick",
  "queueMicrotask",
  "requestAnimationFrame",
  "cancelAnimationFrame",
  "performance",
  "hrtime",
];

const harness = setUpAppHarness();

afterEach(() => jest.useRealTimers());

/** Like the server, accepts the first Idempotency-Key, replays it, and rejects any other. */
function scriptScanRoute({ isFirstResponseLost = false } = {}) {
  harness.server.setResponse("POST /scan", (request) => {
    const [firstRequest] = harness.server.getRequests("POST /scan");
    if (isFirstResponseLost && request === firstRequest) throw new ApiError(504, "timeout");
    if (request.headers["idempotency-key"] !== firstRequest.headers["idempotency-key"]) {
      throw new ApiError(409, "reservation_collected", { collectedAt: RESERVATION.collectedAt });
    }
    return { reservation: RESERVATION, member: { id: "user-2", name: "Nour Hamdan" } };
  });
}

async function openScanner(status = "granted") {
  harness.services.scanner = {
    ScannerView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions: createPermissionHook({
      getMethod: async () => ({ status, canAskAgain: false }),
    }),
  };
  harness.server.setResponse("GET /counter/store", PICKUP_STORE);
  await harness.startSignedIn(buildUser({ roles: ["rider", "counter"] }));
}

/** A camera reports a code in every frame. */
async function scanCode(text = RESERVATION.qrToken) {
  const { onScan } = (await screen.findByTestId("camera")).props;
  for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) onScan(text);
}

async function typeCode() {
  await tapText("Type the code");
  fireEvent.changeText(screen.getByLabelText("Gift code"), "7kq4-m9xd-2htw");
  await tapText("Check code");
}

async function acceptCode() {
  scriptScanRoute();
  await openScanner();
  await scanCode();
  await tapText("Next code");
}

test("a code that stays in view is sent once", async () => {
  scriptScanRoute();
  await openScanner();

  await scanCode();

  await screen.findByText("Nour Hamdan");
  expect(harness.server.getRequests("POST /scan")).toHaveLength(1);
});

test("an accepted and a rejected scan vibrate differently", async () => {
  playHaptic.mockClear();
  await acceptCode();

  await scanCode();

  await screen.findByText("Already collected");
  expect(playHaptic.mock.calls).toEqual([["success"], ["error"]]);
});

test("a double tap on Check code leaves the outcome on the screen", async () => {
  scriptScanRoute();
  await openScanner();

  await typeCode();
  await tapTextOnMount("Next code");

  expect(screen.getByText("Hand over the gift")).toBeOnTheScreen();
});

test("the day's handovers are listed after a restart", async () => {
  jest.useFakeTimers({ now: new Date(BEIRUT_NOON), doNotFake: REAL_TIMER_APIS });
  await acceptCode();
  await harness.restartApp();

  await tapText("1 gift handed over today");

  expect(await screen.findByText("Nour Hamdan")).toBeOnTheScreen();
});

test("a code that this phone accepted is rejected with its gift and member", async () => {
  await acceptCode();

  await scanCode();

  await screen.findByText("Already collected");
  expect(screen.getByText("Nour Hamdan")).toBeOnTheScreen();
});

describe("after a lost response", () => {
  beforeEach(async () => {
    scriptScanRoute({ isFirstResponseLost: true });
    await openScanner();
    await scanCode();
    await screen.findByText("Not confirmed yet");
  });

  test("Check again reports success", async () => {
    await tapText("Check again");

    expect(await screen.findByText("Hand over the gift")).toBeOnTheScreen();
  });

  test("typing the same code after a restart reports success", async () => {
    await harness.restartApp();

    await typeCode();

    expect(await screen.findByText("Hand over the gift")).toBeOnTheScreen();
  });
});

test("a foreign QR code is rejected without a request", async () => {
  await openScanner();

  await scanCode("WIFI:S:Bakery;P:manakish;;");

  await screen.findByText("Not a Zammour gift code");
  expect(harness.server.getRequests("POST /scan")).toEqual([]);
});

test("the camera stops when another screen opens", async () => {
  await openScanner();
  await screen.findByTestId("camera");

  openMenuEntry("Points and gifts");

  await waitFor(() =>
    expect(screen.queryAllByTestId("camera", { includeHiddenElements: true }).length).toBe(0),
  );
});

test("a permanently denied camera permission links to the Settings app", async () => {
  await openScanner("denied");

  fireEvent.press(await screen.findByLabelText("Settings"));

  expect(harness.services.links.openAppSettings).toHaveBeenCalledTimes(1);
});
