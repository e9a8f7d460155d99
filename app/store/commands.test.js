import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { setUpDriverStoreHarness } from "../../dev/testing/driverStoreHarness";
import { buildReservation } from "../../dev/testing/rewardFactories";
import { ApiError } from "../../dev/testing/scriptedServer";
import { buildTicket } from "../../dev/testing/ticketFactories";
import { syncRequested } from "../api/actions";
import { api } from "../api/generated/endpoints";
import { showToast } from "../utils/toast";
import { MAX_TRANSIT_MS } from "./commands";
import { commandSent, selectUnconfirmedCommands } from "./core/commandsSlice";
import { endSession } from "./core/sessionThunks";
import { sendMutation } from "./requests";
import { draftChanged, selectHasUnsentDraft } from "./support/ticketsSlice";

jest.mock("../utils/toast");

const RESERVE_ROUTE = "POST /gifts/gift-1/reserve";
const TICKET_ROUTE = "POST /tickets";
const VERIFY_ROUTE = "POST /auth/verify";

const harness = setUpDriverStoreHarness();

beforeEach(async () => {
  showToast.mockClear();
  for (const route of [RESERVE_ROUTE, TICKET_ROUTE, VERIFY_ROUTE]) {
    harness.server.setErrorResponse(route, 504, "service_unavailable");
  }
  await harness.start();
});

function reserveGift(storeId = "store-1") {
  return harness.dispatch(
    sendMutation(api.endpoints.reserveGift, { giftId: "gift-1", body: { storeId } }),
  );
}

function createTicket(body) {
  return harness.dispatch(sendMutation(api.endpoints.createTicket, { body: { body } }));
}

function verifyCode() {
  return harness.dispatch(sendMutation(api.endpoints.verifyCode, { body: { code: "secret" } }));
}

function listSentKeys(route) {
  return harness.server.getRequests(route).map(({ headers }) => headers["idempotency-key"]);
}

function setResult(route, result) {
  harness.server.setResponse(`GET /me/commands/${listSentKeys(route)[0]}`, { result });
}

function waitForSettlement() {
  return waitFor(() => expect(harness.select(selectUnconfirmedCommands)).toEqual([]));
}

test("a command whose response is lost resolves to the server's stored result", async () => {
  harness.server.setResponse(RESERVE_ROUTE, () => {
    setResult(RESERVE_ROUTE, buildReservation());
    throw new ApiError(504, "service_unavailable");
  });

  expect(await reserveGift()).toEqual({ data: buildReservation() });
});

test("an unconfirmed reservation keeps its key after a restart, also for another store", async () => {
  await reserveGift("store-1");
  await harness.restart();

  await reserveGift("store-2");

  const [firstKey, secondKey] = listSentKeys(RESERVE_ROUTE);
  expect(secondKey).toBe(firstKey);
});

test("an offline retry does not discard the key", async () => {
  await reserveGift();
  harness.setOnline(false);

  await reserveGift();

  const [idempotencyKey] = listSentKeys(RESERVE_ROUTE);
  expect(harness.select(selectUnconfirmedCommands)).toMatchObject([{ idempotencyKey }]);
});

test("a command that was never sent is not stored", async () => {
  harness.setOnline(false);

  await reserveGift();

  expect(harness.select(selectUnconfirmedCommands)).toEqual([]);
});

test("a confirmed command's repetition gets a new key", async () => {
  harness.server.setResponse(RESERVE_ROUTE, buildReservation());

  await reserveGift();
  await reserveGift();

  expect(new Set(listSentKeys(RESERVE_ROUTE)).size).toBe(2);
});

test("a ticket with another text gets a new key", async () => {
  await createTicket("I left my bag");
  await createTicket("I left my keys");

  expect(new Set(listSentKeys(TICKET_ROUTE)).size).toBe(2);
});

test("a restart reports a reservation that had succeeded", async () => {
  await reserveGift();
  setResult(RESERVE_ROUTE, buildReservation());

  await harness.restart();

  await waitForSettlement();
  expect(showToast).toHaveBeenCalledWith("success", expect.stringContaining("Coffee cup"));
});

test("a command that never arrived is dropped without being sent again", async () => {
  await reserveGift();
  setResult(RESERVE_ROUTE, null);
  const [command] = harness.select(selectUnconfirmedCommands);
  harness.dispatch(commandSent({ ...command, sentAtMs: command.sentAtMs - 2 * MAX_TRANSIT_MS }));

  harness.dispatch(syncRequested());

  await waitForSettlement();
  expect(listSentKeys(RESERVE_ROUTE)).toHaveLength(1);
});

test.each([
  ["clears its draft", "I left my bag", false],
  ["keeps a draft that was edited since", "I left my keys", true],
])("a confirmed ticket %s", async (_name, body, isDraftKept) => {
  await createTicket("I left my bag");
  harness.dispatch(draftChanged({ draftKey: "ride-1", draft: { body } }));
  setResult(TICKET_ROUTE, buildTicket({ body: "I left my bag" }));

  harness.dispatch(syncRequested());

  await waitForSettlement();
  expect(harness.select(selectHasUnsentDraft)).toBe(isDraftKept);
});

test("sign-out removes the user's unconfirmed commands", async () => {
  await createTicket("I left my bag");

  await harness.dispatch(endSession());

  expect(harness.select(selectUnconfirmedCommands)).toEqual([]);
});

describe("an unconfirmed sign-in", () => {
  beforeEach(async () => {
    await harness.dispatch(endSession());
    await verifyCode();
  });

  test("keeps its key after a restart", async () => {
    await harness.restart();

    await verifyCode();

    const [firstKey, secondKey] = listSentKeys(VERIFY_ROUTE);
    expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
  });

  test("does not store its code", async () => {
    expect(await AsyncStorage.getItem("persist:commands")).not.toContain("secret");
  });
});
