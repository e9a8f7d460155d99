import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createPermissionHook } from "expo";
import { View } from "react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { buildUser } from "../../../dev/testing/factories";
import { buildReservation, PICKUP_STORE } from "../../../dev/testing/rewardFactories";
import { Refusal } from "../../../dev/testing/scriptedServer";
import { playHaptic } from "../../services/haptics";

jest.mock("../../services/haptics");

const RESERVATION = buildReservation({ state: "collected", collectedAt: "2099-01-05T10:00:00Z" });

const harness = setUpAppHarness();

/** Like the server, accepts the first Idempotency-Key, replays it, and refuses any other. */
function scriptScanRoute({ isFirstResponseLost = false } = {}) {
  harness.server.setResponse("POST /scan", (request) => {
    const [firstRequest] = harness.server.getRequests("POST /scan");
    if (isFirstResponseLost && request === firstRequest) throw new Refusal(504, "timeout");
    if (request.headers["idempotency-key"] !== firstRequest.headers["idempotency-key"]) {
      throw new Refusal(409, "reservation_collected", { collectedAt: RESERVATION.collectedAt });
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

test("a code that stays in view is sent once", async () => {
  scriptScanRoute();
  await openScanner();

  await scanCode();

  await screen.findByText("Nour Hamdan");
  expect(harness.server.getRequests("POST /scan")).toHaveLength(1);
});

test("an accepted and a refused scan vibrate differently", async () => {
  playHaptic.mockClear();
  scriptScanRoute();
  await openScanner();

  await scanCode();
  fireEvent.press(await screen.findByText("Next code"));
  await scanCode();

  await screen.findByText("Already collected");
  expect(playHaptic.mock.calls).toEqual([["success"], ["error"]]);
});

describe("after a lost response", () => {
  beforeEach(async () => {
    scriptScanRoute({ isFirstResponseLost: true });
    await openScanner();
    await scanCode();
    await screen.findByText("That didn't go through");
  });

  test("the retry reports success", async () => {
    fireEvent.press(screen.getByText("Try again"));

    expect(await screen.findByText("Hand over the gift")).toBeOnTheScreen();
  });

  test("frames behind the retry dialog send nothing", async () => {
    await scanCode();
    fireEvent.press(screen.getByText("Cancel"));

    await screen.findByText("Not confirmed yet");
    expect(harness.server.getRequests("POST /scan")).toHaveLength(1);
  });

  test("typing the same code reports success", async () => {
    fireEvent.press(screen.getByText("Cancel"));
    fireEvent.press(await screen.findByText("Next code"));
    fireEvent.press(screen.getByText("Type the code"));

    fireEvent.changeText(screen.getByLabelText("Gift code"), "7kq4-m9xd-2htw");
    fireEvent.press(screen.getByText("Check code"));

    expect(await screen.findByText("Hand over the gift")).toBeOnTheScreen();
  });
});

test("a foreign QR code is refused without a request", async () => {
  await openScanner();

  await scanCode("WIFI:S:Bakery;P:manakish;;");

  await screen.findByText("Not a Zammour gift code");
  expect(harness.server.getRequests("POST /scan")).toEqual([]);
});

test("the camera stops when another screen opens", async () => {
  await openScanner();
  await screen.findByTestId("camera");

  fireEvent.press(screen.getByText("Points and gifts", { includeHiddenElements: true }));

  await waitFor(() =>
    expect(screen.queryAllByTestId("camera", { includeHiddenElements: true }).length).toBe(0),
  );
});

test("a permanently refused camera links to the Settings app", async () => {
  await openScanner("denied");

  fireEvent.press(await screen.findByLabelText("Settings"));

  expect(harness.services.links.openAppSettings).toHaveBeenCalled();
});
