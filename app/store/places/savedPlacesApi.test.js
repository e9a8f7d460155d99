import { WORK } from "../../../dev/testing/bookingScripts";
import { setUpDriverStoreHarness } from "../../../dev/testing/driverStoreHarness";
import { buildPage } from "../../../dev/testing/factories";
import { api } from "../../api/generated/endpoints";

const { listSavedPlaces, updateSavedPlace, deleteSavedPlace } = api.endpoints;
const harness = setUpDriverStoreHarness();

describe("when the list cannot be refetched", () => {
  beforeEach(async () => {
    harness.server.setResponse("GET /me/saved-places", buildPage([WORK]));
    await harness.start();
    await harness.dispatch(listSavedPlaces.initiate());
    harness.server.setErrorResponse("GET /me/saved-places", 503, "service_unavailable");
  });

  test("an edited place has its new address", async () => {
    const movedPlace = { ...WORK, lat: 34 };
    harness.server.setResponse(`PUT /me/saved-places/${WORK.id}`, movedPlace);

    await harness.dispatch(updateSavedPlace.initiate({ savedPlaceId: WORK.id, body: movedPlace }));

    expect(harness.select(listSavedPlaces.select()).data.items).toEqual([movedPlace]);
  });

  test("a deleted place leaves the list", async () => {
    harness.server.setResponse(`DELETE /me/saved-places/${WORK.id}`, null);

    await harness.dispatch(deleteSavedPlace.initiate({ savedPlaceId: WORK.id }));

    expect(harness.select(listSavedPlaces.select()).data.items).toEqual([]);
  });
});
