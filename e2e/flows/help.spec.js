import { openConsole, replyToTicket } from "../support/console.js";
import {
  findButton,
  findText,
  openMenuEntry,
  tapButton,
  tapDialogButton,
} from "../support/controls.js";
import { readHandoff, restartOffline } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { openSos, sendTicket } from "../support/help.js";
import { createRide } from "../support/rides.js";

const MARKUP = "<b>My bag</b> <img src=x> & {{count}}";

test("SOS works after an offline cold start during a ride", async ({ api, openApp, t }) => {
  const { rider, ride } = await createRide(api, "in_progress");
  const page = await openApp(rider);

  await restartOffline(page, [ride.driver.plate]);

  const sheet = await openSos(page, t);
  await tapButton(sheet, "Call Red Cross on 140");
  await tapButton(sheet, "Share my live trip");

  expect(await readHandoff(page, "dialer")).toBe("140");
  expect(await readHandoff(page, "share")).toContain("geo:33.8959,35.4822");
  expect(await readHandoff(page, "share")).toContain(ride.driver.plate);
});

test("a second tap on SOS leaves the sheet open", async ({ openApp, t }) => {
  const page = await openApp(null);
  const { x, y, width, height } = await findButton(page, t("sos")).boundingBox();
  const sheet = await openSos(page, t);

  await page.mouse.click(x + width / 2, y + height / 2);

  await tapButton(sheet, "Call Police on 112");
  await expect(sheet).toBeInViewport({ ratio: 0.99 });
});

test("a ticket's reply arrives live, as text", async ({ api, openApp, openPage, t }) => {
  const rider = await api.createUser();
  const page = await openApp(rider);
  await openMenuEntry(page, t, "help:title");
  await sendTicket(page, t, MARKUP);
  await expect(findText(page, "Awaiting reply")).toBeVisible();
  const [ticket] = (await rider.get("/tickets")).items;

  await replyToTicket(await openConsole({ api, openPage }, `tickets/${ticket.id}`), "<i>Found</i>");

  await expect(findText(page, "<i>Found</i>")).toBeVisible();
  await expect(findText(page, MARKUP)).toBeVisible();

  await rider.deleteAccount();
});

test("leaving a ride opens an urgent ticket and frees the rider", async ({ api, openApp, t }) => {
  const { rider, ride } = await createRide(api, "in_progress");
  const page = await openApp(rider);
  await findText(page, ride.driver.plate).waitFor();

  await tapButton(await openSos(page, t), "I have left this ride");
  await tapDialogButton(page, t("help:leaveRide.confirm"));

  await expect(findText(page, t("help:ticket.received.left_ride"))).toBeVisible();
  expect((await rider.get("/tickets")).items).toMatchObject([{ rideId: ride.id, isUrgent: true }]);
  expect(await rider.get("/rides/active")).toEqual({ ride: null });
});
