import { findRow, tapButton } from "../support/controls.js";
import { blockRequests, setOffline } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import {
  advanceRide,
  createOnlineDriver,
  createRide,
  DRIVER_START,
  postMessage,
} from "../support/rides.js";
import { findComposer, findMessage, openPastChat, sendMessage } from "../support/trip.js";

const CONVERSATIONS = {
  en: {
    driverName: "Karim",
    firstBody: "I'm by the bakery, next to the pharmacy.",
    replyBody: "On my way, 3 minutes.",
    queuedBody: "I'm wearing a blue jacket.",
  },
  ar: {
    driverName: "كريم",
    firstBody: "أنا قرب الفرن، إلى جانب الصيدلية في أول الشارع.",
    replyBody: "Yalla jeye, 3 d2aye2.",
    queuedBody: "ألبس سترة زرقاء.",
  },
};
const MESSAGES_PATTERN = "**/messages";

/** Creates an accepted ride with one message from each participant. */
async function createRideWithMessages(api, language) {
  const { driverName, firstBody, replyBody } = CONVERSATIONS[language];
  const driver = await createOnlineDriver(api, DRIVER_START, { name: driverName });
  const trip = await createRide(api, "accepted", { driver });
  await postMessage(trip.rider, trip.ride, firstBody);
  await postMessage(driver, trip.ride, replyBody);
  return trip;
}

function openChat(page, t) {
  return findRow(page, t("chat:title")).click();
}

describeEachLanguage(() => {
  test("a chat that fails to load can be retried", async ({
    api,
    openApp,
    captureWithText,
    captureLoadStates,
    t,
  }) => {
    const { rider } = await createRide(api, "accepted");
    const page = await openApp(rider, {
      beforeStart: (newPage) => blockRequests(newPage, MESSAGES_PATTERN),
    });

    await openChat(page, t);

    await captureLoadStates(page, "chat", MESSAGES_PATTERN);
    await captureWithText(page, "chat-empty", "chat:empty.open.title");
  });

  test("the composer rejects a message over the length limit", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    language,
    t,
  }) => {
    const { firstBody } = CONVERSATIONS[language];
    const { driver } = await createRideWithMessages(api, language);
    const page = await openApp(driver, { position: DRIVER_START });
    await openChat(page, t);
    await expect(findMessage(page, firstBody)).toBeVisible();
    await captureScreen(page, "chat-driver");

    await findComposer(page, t).fill(`${firstBody} `.repeat(15));

    await captureWithText(page, "chat-too-long", "validation.maxLength", { maxLength: 500 });
  });

  test("a message queued offline stays unsent if the ride ends first", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const { replyBody, queuedBody } = CONVERSATIONS[language];
    const trip = await createRideWithMessages(api, language);
    const page = await openApp(trip.rider);
    await openChat(page, t);
    await findMessage(page, replyBody).waitFor();
    await setOffline(page, true);
    await sendMessage(page, t, queuedBody);
    await expect(findMessage(page, queuedBody)).toContainText(t("chat:statuses.waiting"));
    await captureScreen(page, "chat-queued");

    await advanceRide(trip, "completed");
    await setOffline(page, false);
    await tapButton(page, t("actions.done"));
    await openPastChat(page, t);
    await expect(findMessage(page, queuedBody)).toContainText(t("chat:statuses.unsent"));
    await captureScreen(page, "chat-closed");
  });
});
