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
  setGpsSignal,
  setOffline,
  tapNotification,
} from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { openSos, openSosDuringRide } from "../support/help.js";
import { overrideResponse } from "../support/responses.js";
import { createRide } from "../support/rides.js";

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

async function openHelp({ openApp, t }, client, options) {
  const page = await openApp(client, options);
  await openMenuEntry(page, t, "help:title");
  await waitUntilTappable(findButton(page, t("actions.openMenu")));
  return page;
}

describeEachLanguage(() => {
  test("SOS locates the phone before sign-in", async ({ openApp, captureScreen, t }) => {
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
  });

  test("SOS reports disabled location services", async ({ openApp, captureScreen, t }) => {
    const page = await openApp(null, { locationPermission: "disabled" });

    await expect(await openSos(page, t)).toContainText(t("help:sos.locationDisabled"));
    await captureScreen(page, "help-sos-location-off");
  });

  test("SOS shows the ride's plate", async ({ api, openApp, captureScreen, t }) => {
    const { page, sheet, ride } = await openSosDuringRide({ api, openApp, t });

    await expect(sheet).toContainText(ride.driver.plate);
    await captureScreen(page, "help-sos-ride");
  });

  test("SOS leads to Help during a ride", async ({ api, openApp, captureScreen, t }) => {
    const { page, sheet } = await openSosDuringRide({ api, openApp, t });

    await tapButton(sheet, t("help:sos.getHelp"));

    await expect(sheet).toBeHidden();
    await expect(findButton(page, t("help:leaveRide.action"))).toBeVisible();
    await captureScreen(page, "help-during-ride");
  });

  test("leaving a ride opens its ticket", async ({ api, openApp, captureScreen, t }) => {
    const { page, sheet } = await openSosDuringRide({ api, openApp, t });
    await tapButton(sheet, t("help:sos.getHelp"));
    await sheet.waitFor({ state: "hidden" });
    await tapButton(page, t("help:leaveRide.action"));
    await waitUntilTappable(findButton(page, t("help:leaveRide.confirm")));
    await captureScreen(page, "help-leave-ride-dialog");

    await tapDialogButton(page, t("help:leaveRide.confirm"));

    await expect(findText(page, t("help:ticket.receivedTitle"))).toBeVisible();
    await captureScreen(page, "help-ticket-left-ride");
  });

  test("a notified ticket that fails to load can be retried", async ({
    api,
    openApp,
    captureLoadStates,
    t,
  }) => {
    const page = await openHelp({ openApp, t }, await api.createUser());
    await blockRequests(page, "**/tickets/*");
    await tapNotification(page, { type: "ticket", ticketId: crypto.randomUUID() });
    await captureLoadStates(page, "help-ticket", "**/tickets/*");
  });

  test("Help expands a question", async ({ api, openApp, captureScreen, t }) => {
    const page = await openHelp({ openApp, t }, await api.createUser(), {
      beforeStart: (newPage) =>
        overrideResponse(newPage, "**/config", { supportPhone: "+9611654321" }),
    });
    await captureScreen(page, "help-home");

    await tapButton(page, t("help:questions.points.question"));
    await expect(findButton(page, t("help:questions.points.question"))).toHaveAttribute(
      "aria-expanded",
      "true",
    );
    await findButton(page, t("help:questions.connection.question")).scrollIntoViewIfNeeded();
    await captureScreen(page, "help-questions");
  });

  test("the ticket list recovers from a failed load", async ({
    api,
    openApp,
    captureScreen,
    captureLoadStates,
    t,
  }) => {
    const page = await openHelp({ openApp, t }, await api.createUser(), {
      beforeStart: (newPage) => blockRequests(newPage, "**/tickets"),
    });

    await setOffline(page, true);
    await findRow(page, t("help:tickets.title")).click();
    await expect(findButton(page, t("actions.retry"))).toBeVisible();
    await captureScreen(page, "help-tickets-offline");

    await setOffline(page, false);
    await expect(findText(page, t("loadFailure.title"))).toBeVisible();
    await captureLoadStates(page, "help-tickets", "**/tickets");
    await expect(findText(page, t("help:tickets.emptyTitle"))).toBeVisible();
    await captureScreen(page, "help-tickets-empty");
  });

  test("a new ticket requires a message", async ({ api, openApp, captureScreen, t }) => {
    const page = await openHelp({ openApp, t }, await api.createUser());
    await findRow(page, t("help:tickets.title")).click();

    await tapButton(page, t("help:tickets.new"));
    await tapButton(page, t("help:form.submit"));
    await expect(findText(page, t("validation.required"))).toBeVisible();
    await captureScreen(page, "help-new-ticket-error");
  });

  test("the ride picker recovers from a failed load", async ({
    api,
    openApp,
    captureScreen,
    t,
  }) => {
    let failRideRequests;
    const page = await openHelp({ openApp, t }, await api.createUser(), {
      beforeStart: async (newPage) =>
        (failRideRequests = await holdRequests(newPage, "**/tickets/jobs")),
    });

    await tapButton(page, t("help:form.addRide"));
    await waitUntilTappable(page.getByRole("dialog").getByRole("progressbar"));
    await captureScreen(page, "help-ride-picker-loading");

    await failRideRequests();
    await waitUntilTappable(findButton(page, t("actions.retry")));
    await captureScreen(page, "help-ride-picker-load-failed");

    await page.unroute("**/tickets/jobs");
    await tapDialogButton(page, t("actions.retry"));
    await waitUntilTappable(findButton(page, t("actions.continue")));
    await captureScreen(page, "help-ride-picker-empty");
  });

  test("a rider sends a ticket about a ride", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const { rider, ride } = await createRide(api, "completed");
    const page = await openHelp({ openApp, t }, rider);
    await page
      .getByRole("textbox", { name: t("help:form.bodyLabel") })
      .fill(CONVERSATIONS[language].body);

    await tapButton(page, t("help:form.addRide"));
    const rideOption = findRow(page.getByRole("dialog"), ride.destinationName[language]);
    await waitUntilTappable(rideOption);
    await captureScreen(page, "help-ride-picker");

    await rideOption.click();
    await page.getByRole("checkbox").click();
    await captureScreen(page, "help-new-ticket");

    await tapButton(page, t("help:form.submit"));
    await expect(findText(page, t("help:ticket.receivedTitle"))).toBeVisible();
  });

  test("a reply is unread until its ticket is opened", async ({
    api,
    openApp,
    openPage,
    captureScreen,
    language,
    t,
  }) => {
    const { body, reply } = CONVERSATIONS[language];
    const { rider, ride } = await createRide(api, "completed");
    const ticket = await rider.post("/tickets", { body, rideId: ride.id });
    await rider.post("/tickets", { body: t("help:questions.fare.question") });
    const page = await openHelp({ openApp, t }, rider);
    const consolePage = await openConsole({ api, openPage }, `tickets/${ticket.id}`);

    await replyToTicket(consolePage, reply);
    await findText(page, t("help:tickets.unreadSubtitle")).scrollIntoViewIfNeeded();
    await captureScreen(page, "help-unread-reply");

    await findRow(page, t("help:tickets.title")).click();
    await expect(findText(page, t("help:tickets.status.waiting"))).toBeVisible();
    await expect(findText(page, t("help:tickets.replyNotice"))).toBeHidden();
    await captureScreen(page, "help-tickets");

    await findRow(page, t("help:tickets.status.unread")).click();
    await page.getByRole("textbox", { name: t("help:ticket.reply") }).waitFor();
    await expect(findText(page, reply)).toBeVisible();
    await captureScreen(page, "help-ticket-answered");
  });

  test("an open ticket shows that a reviewer closed it", async ({
    api,
    openApp,
    openPage,
    captureScreen,
    language,
    t,
  }) => {
    const rider = await api.createUser();
    const ticket = await rider.post("/tickets", { body: CONVERSATIONS[language].body });
    const page = await openHelp({ openApp, t }, rider);
    await tapNotification(page, { type: "ticket", ticketId: ticket.id });
    const consolePage = await openConsole({ api, openPage }, `tickets/${ticket.id}`);
    await replyToTicket(consolePage, CONVERSATIONS[language].reply);

    await closeTicket(consolePage);

    await expect(findText(page, t("help:ticket.reopenable"))).toBeVisible();
    await captureScreen(page, "help-ticket-closed");
  });

  test("a driver's ride picker lists the driven rides", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const { driver } = await createRide(api, "completed");
    const [ride] = (await driver.get("/tickets/jobs")).items;
    const page = await openHelp({ openApp, t }, driver);

    await tapButton(page, t("help:form.addJob"));
    await waitUntilTappable(findRow(page.getByRole("dialog"), ride.destinationName[language]));
    await captureScreen(page, "help-ride-picker-driver");
  });
});
