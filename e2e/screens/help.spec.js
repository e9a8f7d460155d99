import { closeTicket, openConsole, replyToTicket } from "../support/console.js";
import {
  findButton,
  findRow,
  findText,
  openMenuEntry,
  tapButton,
  tapDialogButton,
  waitUntilTappable,
} from "../support/controls.js";
import {
  blockRequests,
  holdRequests,
  restartApp,
  setGpsSignal,
  setLocationPermission,
  setOffline,
  tapNotification,
} from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { openSos } from "../support/help.js";
import { overrideResponse } from "../support/responses.js";
import { createRide } from "../support/rides.js";

const RIDES_PATTERN = /\/rides\?role=/;
const CONVERSATIONS = {
  en: {
    body: "I left a blue backpack on the back seat. It has my university books in it.",
    reply: "Karim has your backpack. He can bring it to Hamra Street today after 5 pm.",
  },
  ar: {
    body: "نسيت حقيبة ظهر زرقاء على المقعد الخلفي، وفيها كتبي الجامعية.",
    reply: "حقيبتك مع كريم، ويمكنه إحضارها إلى شارع الحمرا اليوم بعد الساعة 5.",
  },
};

describeEachLanguage(() => {
  test("SOS before sign-in", async ({ openApp, captureScreen, t }) => {
    const page = await openApp(null, { locationPermission: "undetermined" });
    const sheet = await openSos(page, t);
    await captureScreen(page, "help-sos-no-permission");

    await setGpsSignal(page, false);
    await tapButton(sheet, t("help:sos.allowLocation"));
    await expect(sheet).toContainText(t("help:sos.locating"));
    await captureScreen(page, "help-sos-locating");

    await setGpsSignal(page, true);
    await expect(sheet).toContainText("33.8959");
    await captureScreen(page, "help-sos-signed-out");

    await setLocationPermission(page, "disabled");
    await restartApp(page);
    await expect(await openSos(page, t)).toContainText(t("help:sos.locationDisabled"));
    await captureScreen(page, "help-sos-location-off");
  });

  test("SOS and Help during a ride", async ({
    api,
    openApp,
    captureScreen,
    captureLoadStates,
    t,
  }) => {
    const { rider, ride } = await createRide(api, "in_progress");
    const page = await openApp(rider);
    await findText(page, ride.driver.plate).waitFor();
    const sheet = await openSos(page, t);
    await expect(sheet).toContainText(ride.driver.plate);
    await captureScreen(page, "help-sos-ride");

    await tapButton(sheet, t("help:sos.getHelp"));
    await expect(sheet).toBeHidden();
    await captureScreen(page, "help-during-ride");

    await tapButton(page, t("help:leaveRide.action"));
    await waitUntilTappable(findButton(page, t("help:leaveRide.confirm")));
    await captureScreen(page, "help-leave-ride-dialog");

    await tapDialogButton(page, t("help:leaveRide.confirm"));
    await expect(findText(page, t("help:ticket.receivedTitle"))).toBeVisible();
    await captureScreen(page, "help-ticket-left-ride");

    await blockRequests(page, "**/tickets/*");
    await tapNotification(page, { type: "ticket", ticketId: crypto.randomUUID() });
    await captureLoadStates(page, "help-ticket", "**/tickets/*");
  });

  test("Help and tickets", async ({
    api,
    openApp,
    openPage,
    captureScreen,
    captureLoadStates,
    language,
    t,
  }) => {
    const { body, reply } = CONVERSATIONS[language];
    const { rider, driver, ride } = await createRide(api, "completed");
    const page = await openApp(rider, {
      async beforeStart(newPage) {
        await overrideResponse(newPage, "**/config", { supportPhone: "+9611654321" });
        await blockRequests(newPage, "**/tickets");
      },
    });
    await openMenuEntry(page, t, "help:title");
    await waitUntilTappable(findButton(page, t("actions.openMenu")));
    await captureScreen(page, "help-home");

    await tapButton(page, t("help:questions.points.question"));
    await findButton(page, t("help:questions.connection.question")).scrollIntoViewIfNeeded();
    await captureScreen(page, "help-questions");

    await setOffline(page, true);
    await findRow(page, t("help:tickets.title")).click();
    await expect(findButton(page, t("actions.retry"))).toBeVisible();
    await captureScreen(page, "help-tickets-offline");

    await setOffline(page, false);
    await expect(findText(page, t("loadFailure.title"))).toBeVisible();
    await captureLoadStates(page, "help-tickets", "**/tickets");
    await expect(findText(page, t("help:tickets.emptyTitle"))).toBeVisible();
    await captureScreen(page, "help-tickets-empty");

    await tapButton(page, t("help:tickets.new"));
    await tapButton(page, t("help:form.submit"));
    await expect(findText(page, t("validation.required"))).toBeVisible();
    await captureScreen(page, "help-new-ticket-error");

    await page.getByRole("textbox", { name: t("help:form.bodyLabel") }).fill(body);
    const failRideRequests = await holdRequests(page, RIDES_PATTERN);
    await tapButton(page, t("help:form.addRide"));
    await waitUntilTappable(page.getByRole("dialog").getByRole("progressbar"));
    await captureScreen(page, "help-ride-picker-loading");

    await failRideRequests();
    await waitUntilTappable(findButton(page, t("actions.retry")));
    await captureScreen(page, "help-ride-picker-load-failed");

    await page.route(RIDES_PATTERN, (route) => route.fulfill({ json: { items: [] } }));
    await tapDialogButton(page, t("actions.retry"));
    await waitUntilTappable(findButton(page, t("actions.continue")));
    await captureScreen(page, "help-ride-picker-empty");
    await tapDialogButton(page, t("actions.continue"));
    await expect(page.getByRole("dialog")).toBeHidden();

    await page.unroute(RIDES_PATTERN);
    await tapButton(page, t("help:form.addRide"));
    const rideOption = findRow(page.getByRole("dialog"), ride.destinationName[language]);
    await waitUntilTappable(rideOption);
    await captureScreen(page, "help-ride-picker");

    await rideOption.click();
    await page.getByRole("checkbox").click();
    await captureScreen(page, "help-new-ticket");

    await tapButton(page, t("help:form.submit"));
    await expect(findText(page, t("help:ticket.receivedTitle"))).toBeVisible();
    const [ticket] = (await rider.get("/tickets")).items;
    const consolePage = await openConsole({ api, openPage }, `tickets/${ticket.id}`);
    await rider.post("/tickets", { body: t("help:questions.fare.question") });
    await tapButton(page, t("actions.back"));
    await tapButton(page, t("actions.back"));
    await replyToTicket(consolePage, reply);
    await findText(page, t("help:tickets.unreadSubtitle")).scrollIntoViewIfNeeded();
    await captureScreen(page, "help-unread-reply");

    await findRow(page, t("help:tickets.title")).click();
    await expect(findText(page, t("help:tickets.status.waiting"))).toBeVisible();
    await expect(findText(page, t("help:tickets.replyNotice"))).toBeHidden();
    await captureScreen(page, "help-tickets");

    await findRow(page, t("help:tickets.status.unread")).click();
    await findButton(page, t("help:ticket.writeAgain")).waitFor();
    await expect(findText(page, reply)).toBeVisible();
    await captureScreen(page, "help-ticket-answered");

    await closeTicket(consolePage);
    await expect(findText(page, t("help:ticket.closed"))).toBeVisible();
    await captureScreen(page, "help-ticket-closed");

    const driverPage = await openApp(driver);
    await openMenuEntry(driverPage, t, "help:title");
    await tapButton(driverPage, t("help:form.addRide"));
    await waitUntilTappable(
      findRow(driverPage.getByRole("dialog"), ride.destinationName[language]),
    );
    await captureScreen(driverPage, "help-ride-picker-driver");
  });
});
