import { fireEvent, screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../../dev/testing/appHarness";
import { buildApplication } from "../../../../dev/testing/applicationFactories";
import { tapText } from "../../../../dev/testing/controls";
import {
  buildDriverProfile,
  buildDriverState,
  DRIVER_USER,
} from "../../../../dev/testing/driverFactories";
import { buildTime } from "../../../../dev/testing/rideFactories";

const APPLICATION_PATH = "/applications/application-1";
const DAY_SECONDS = 86_400;

const harness = setUpAppHarness();

function buildDate(dayOffset) {
  return buildTime(dayOffset * DAY_SECONDS).slice(0, 10);
}

function buildLicenceUpdate(overrides) {
  const requiredItems = ["licenceNumber", "licence"];
  return buildApplication({ updateKind: "licence", requiredItems, fields: {}, ...overrides });
}

async function startDriverApp(profileOverrides) {
  const profile = buildDriverProfile({ status: "offline", ...profileOverrides });
  harness.server.setResponse("GET /driver/state", buildDriverState({ profile }));
  await harness.startSignedIn(DRIVER_USER);
  await screen.findByRole("switch");
}

async function openLicenceForm() {
  harness.server.setResponse("POST /applications/updates", buildLicenceUpdate());
  await startDriverApp({ licenceExpiresOn: buildDate(-2) });
  await tapText("Your licence has expired");
  fireEvent.changeText(await screen.findByLabelText("Licence number"), "٥٥١٢٠٩٣");
}

test("a licence that expires within 30 days shows a notice", async () => {
  await startDriverApp({ licenceExpiresOn: buildDate(29) });

  expect(screen.getByText(/Licence expires \d/)).toBeOnTheScreen();
});

test("a licence that expires later shows no notice", async () => {
  await startDriverApp({ licenceExpiresOn: buildDate(32) });

  expect(screen.queryByText(/Your licence/)).toBeNull();
});

test("a driver who was away is asked for proof of identity", async () => {
  await startDriverApp({ needsReactivation: true });

  expect(screen.getByText("Confirm it's you to go online again.")).toBeOnTheScreen();
});

test("an update without its photo is not sent", async () => {
  await openLicenceForm();

  await tapText("Send for review");

  expect(await screen.findByText("Please add this photo.")).toBeOnTheScreen();
});

test("an update sends only its own items", async () => {
  const update = buildLicenceUpdate({ version: 2, photos: [{ kind: "licence", url: "/1" }] });
  const submission = { version: 3, state: "submitted", submittedAt: buildTime(0) };
  harness.server.setResponse(`PUT ${APPLICATION_PATH}/photos/licence`, update);
  harness.server.setResponse(`PATCH ${APPLICATION_PATH}`, update);
  harness.server.setResponse(`POST ${APPLICATION_PATH}/submit`, { ...update, ...submission });
  await openLicenceForm();
  await tapText("Add photo");
  await tapText("Take a photo");
  await screen.findByText("Uploaded");

  await tapText("Send for review");

  await screen.findByText("Sent for review");
  const [{ body }] = harness.server.getRequests(`PATCH ${APPLICATION_PATH}`);
  expect(body).toEqual({ licenceNumber: "5512093" });
});
