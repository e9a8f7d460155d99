import { screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { openMenuEntry } from "../../../dev/testing/controls";
import { buildPage } from "../../../dev/testing/factories";

const harness = setUpAppHarness();

test("an adjustment shows its reason", async () => {
  const entry = {
    id: "entry-1",
    delta: 20,
    reason: "adjustment",
    subject: { en: "Sorry for the wait", ar: "Sorry for the wait" },
    createdAt: "2026-06-10T09:00:00Z",
  };
  harness.server.setResponse("GET /points/entries", { ...buildPage([entry]), pointsOnHold: 0 });
  await harness.startSignedIn();

  openMenuEntry("Points and gifts");

  expect(await screen.findByText("Zammour: Sorry for the wait")).toBeOnTheScreen();
});
