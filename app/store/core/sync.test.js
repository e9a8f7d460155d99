import { waitFor } from "@testing-library/react-native";
import { setUpDriverStoreHarness } from "../../../dev/testing/driverStoreHarness";
import { buildUser } from "../../../dev/testing/factories";
import { ApiError } from "../../../dev/testing/scriptedServer";
import { syncRequested } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { selectUser } from "./sessionSlice";

const UPDATED_USER = buildUser({ version: 2, pointsBalance: 14 });

const harness = setUpDriverStoreHarness();
let respondWithProfile;

beforeEach(async () => {
  await harness.start();
  await harness.dispatch(api.endpoints.getProfile.initiate());
  respondWithProfile = jest.fn(async () => UPDATED_USER);
  harness.server.setResponse("GET /me", respondWithProfile);
});

test("a sync refetches a subscribed query", async () => {
  harness.dispatch(syncRequested());

  await waitFor(() => expect(harness.select(selectUser)).toEqual(UPDATED_USER));
});

test("a sync refetches a query that was already pending", async () => {
  respondWithProfile.mockResolvedValueOnce(buildUser());
  harness.fetchQuery("getProfile");

  harness.dispatch(syncRequested());

  await waitFor(() => expect(harness.select(selectUser)).toEqual(UPDATED_USER));
});

test("a sync repeats a refetch that failed", async () => {
  respondWithProfile.mockRejectedValueOnce(new ApiError(503, "service_unavailable"));

  harness.dispatch(syncRequested());

  await waitFor(() => expect(harness.select(selectUser)).toEqual(UPDATED_USER));
});
