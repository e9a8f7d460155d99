import { waitFor } from "@testing-library/react-native";
import { setUpDriverStoreHarness } from "../../../dev/testing/driverStoreHarness";
import { GRANTED_PERMISSION, POSITION } from "../../../dev/testing/fakeServices";
import { foregroundChanged, windowFocused } from "../../api/actions";
import { selectOwnPosition } from "./locationSlice";

const harness = setUpDriverStoreHarness();

function setServiceEnabled(isServiceEnabled) {
  const permission = { ...GRANTED_PERMISSION, isServiceEnabled };
  harness.services.location.getPermission.mockResolvedValue(permission);
}

test.each([
  ["the Settings app", foregroundChanged(true)],
  ["Android's shade", windowFocused()],
])("location that is switched on in %s gives a position", async (_source, action) => {
  setServiceEnabled(false);
  await harness.start();

  setServiceEnabled(true);
  harness.dispatch(action);

  await waitFor(() => expect(harness.select(selectOwnPosition)).toEqual(POSITION));
});

test("location that is switched off clears the position", async () => {
  await harness.start();

  setServiceEnabled(false);
  harness.dispatch(windowFocused());

  await waitFor(() => expect(harness.select(selectOwnPosition)).toBeNull());
});
