import { tapButton } from "../support/controls.js";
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
  en: [
    "Karim",
    "I'm by the bakery, next to the pharmacy.",
    "On my way, 3 minutes.",
    "I'm wearing a blue jacket.",
  ],
  ar: [
    "كريم",
    "أنا قرب الفرن، إلى جانب الصيدلية في أول الشارع.",
    "Yalla jeye, 3 d2aye2.",
    "ألبس سترة زرقاء.",
  ],
};
const MESSAGES_PATTERN = "**/messages";

describeEachLanguage(() => {
  test("chat screens", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    captureLoadStates,
    t,
    language,
  }) => {
    const [name, firstBody, replyBody, queuedBody] = CONVERSATIONS[language];
    const driver = await createOnlineDriver(api, DRIVER_START, { name });
    const trip = await createRide(api, "accepted", { driver });
    const page = await openApp(trip.rider, {
      beforeStart: (newPage) => blockRequests(newPage, MESSAGES_PATTERN),
    });
    await tapButton(page, t("chat:title"));
    await captureLoadStates(page, "chat", MESSAGES_PATTERN);
    await captureWithText(page, "chat-empty", "chat:empty.open.title");

    await sendMessage(page, t, firstBody);
    await expect(findMessage(page, firstBody)).toContainText(t("chat:statuses.sent"));
    await postMessage(driver, trip.ride, replyBody);
    await expect(findMessage(page, replyBody)).toBeVisible();
    await findComposer(page, t).fill(`${firstBody} `.repeat(15));
    await captureWithText(page, "chat-too-long", "validation.maxLength", { maxLength: 500 });

    await setOffline(page, true);
    await sendMessage(page, t, queuedBody);
    await expect(findMessage(page, queuedBody)).toContainText(t("chat:statuses.waiting"));
    await captureScreen(page, "chat-queued");

    const driverPage = await openApp(driver, { position: DRIVER_START });
    await tapButton(driverPage, t("chat:title"));
    await expect(findMessage(driverPage, firstBody)).toBeVisible();
    await captureScreen(driverPage, "chat-driver");

    await advanceRide(trip, "completed");
    await setOffline(page, false);
    await tapButton(page, t("actions.done"));
    await openPastChat(page, t);
    await expect(findMessage(page, queuedBody)).toContainText(t("chat:statuses.unsent"));
    await captureScreen(page, "chat-closed");
  });
});
