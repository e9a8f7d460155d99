import { findText, tapButton } from "../support/controls.js";
import { restartApp, setOffline } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { advanceRide, createRide, postMessage } from "../support/rides.js";
import {
  findComposer,
  findMessage,
  openPastChat,
  openRideOnBothPhones,
  sendMessage,
} from "../support/trip.js";

const BODY = "Please stop at the pharmacy";

test("acceptance check 5: the driver reads a message, and the chat then closes", async ({
  api,
  openApp,
  t,
}) => {
  const trip = await openRideOnBothPhones({ api, openApp, t }, "in_progress");
  const { riderPage, driverPage } = trip;

  await tapButton(riderPage, t("chat:title"));
  await sendMessage(riderPage, t, BODY);
  await expect(driverPage.getByLabel(t("chat:unreadCount", { count: 1 }))).toBeVisible();
  await tapButton(driverPage, t("chat:title"));
  await expect(findMessage(driverPage, BODY)).toBeVisible();
  await tapButton(driverPage, t("actions.back"));

  await advanceRide(trip, "completed");
  await tapButton(riderPage, t("actions.done"));
  for (const page of [riderPage, driverPage]) {
    await openPastChat(page, t);
    await expect(findMessage(page, BODY)).toBeVisible();
    await expect(findText(page, t("chat:closed"))).toBeVisible();
    await expect(findComposer(page, t)).toHaveCount(0);
  }
});

test("a message whose acknowledgement was lost appears once", async ({ api, openApp, t }) => {
  const { riderPage, driverPage } = await openRideOnBothPhones({ api, openApp, t }, "accepted");
  await tapButton(driverPage, t("chat:title"));
  await tapButton(riderPage, t("chat:title"));
  async function dropResponse(route) {
    await setOffline(riderPage, true);
    await findText(riderPage, t("offline.title")).waitFor();
    await route.fetch();
    await route.abort();
  }
  await findText(riderPage, t("chat:empty.open.title")).waitFor();
  await riderPage.route("**/messages", (route) =>
    route.request().method() === "POST" ? dropResponse(route) : route.fallback(),
  );

  await sendMessage(riderPage, t, BODY);
  await expect(findMessage(driverPage, BODY)).toBeVisible();
  await riderPage.unrouteAll({ behavior: "wait" });
  await restartApp(riderPage);
  await tapButton(riderPage, t("chat:title"));
  await expect(findMessage(riderPage, BODY)).toContainText(t("chat:statuses.waiting"));
  await sendMessage(riderPage, t, "Thank you");
  await setOffline(riderPage, false);

  await expect(driverPage.getByTestId("message")).toHaveText([/Thank you/, /pharmacy/]);
  await expect(riderPage.getByTestId("message")).toHaveText([/Thank you.*Sent/, /pharmacy.*Sent/]);
});

test("markup in a name and a message appears as text", async ({ api, openApp, t }) => {
  const name = "<b>{{destination}}</b>$t(sos)";
  const body = '<img src=x onerror="throw 1"> &amp; {{name}}';
  const rider = await api.createUser({ name });
  const trip = await openRideOnBothPhones({ api, openApp, t }, "arriving", { rider });
  const { riderPage, driverPage } = trip;
  await expect(findText(driverPage, `Ask ${name} for the PIN`)).toBeVisible();

  await tapButton(riderPage, t("chat:title"));
  await sendMessage(riderPage, t, body);
  await tapButton(driverPage, t("chat:title"));

  await expect(driverPage.getByRole("heading", { name, exact: true })).toBeVisible();
  await expect(findMessage(driverPage, body)).toBeVisible();
  await expect(findMessage(riderPage, body)).toBeVisible();

  await advanceRide(trip, "completed");
  await rider.deleteAccount();
});

test("a new phone counts only the messages that are still unread", async ({ api, openApp, t }) => {
  const { rider, driver, ride } = await createRide(api, "in_progress");
  await postMessage(driver, ride, "First");
  const oldPage = await openApp(rider);
  const readReport = oldPage.waitForResponse("**/messages/read");
  await tapButton(oldPage, t("chat:title"));
  await readReport;
  await oldPage.close();
  await postMessage(driver, ride, "Second");

  const newPage = await openApp(rider);

  await expect(newPage.getByLabel(t("chat:unreadCount", { count: 1 })).last()).toBeVisible();
});

test("a message that is being typed when the ride ends is kept", async ({ api, openApp, t }) => {
  const trip = await createRide(api, "in_progress");
  const page = await openApp(trip.rider);
  await tapButton(page, t("chat:title"));
  await findComposer(page, t).fill(BODY);

  await advanceRide(trip, "completed");

  await tapButton(page, t("actions.done"));
  await openPastChat(page, t);
  await expect(findMessage(page, BODY)).toContainText(t("chat:statuses.unsent"));
});
