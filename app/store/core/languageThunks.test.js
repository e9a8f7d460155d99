import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { setUpDriverStoreHarness } from "../../../dev/testing/driverStoreHarness";
import { changeLanguage } from "./languageThunks";

const harness = setUpDriverStoreHarness();

beforeEach(() => harness.start());

test("a language is stored before its direction reloads the app", async () => {
  const { applyDirection } = harness.services.layoutDirection;
  const preferencesAtReload = new Promise((resolve) =>
    applyDirection.mockImplementation(() => resolve(AsyncStorage.getItem("persist:preferences"))),
  );

  harness.dispatch(changeLanguage("ar"));

  expect(JSON.parse(await preferencesAtReload).language).toBe('"ar"');
});

test("a language that was selected offline is uploaded with the next profile", async () => {
  harness.setOnline(false);
  harness.dispatch(changeLanguage("ar"));
  await waitFor(() =>
    expect(harness.services.layoutDirection.applyDirection).toHaveBeenCalledWith("rtl"),
  );
  harness.setOnline(true);

  await harness.fetchQuery("getProfile");

  await waitFor(() =>
    expect(harness.server.getRequests("PATCH /me")).toMatchObject([{ body: { locale: "ar" } }]),
  );
});
