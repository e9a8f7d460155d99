import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../dev/testing/appHarness";
import { openMenuEntry, tapText } from "../../../dev/testing/controls";
import { buildPage, CONFIG } from "../../../dev/testing/factories";
import { buildRiderRide, buildTime } from "../../../dev/testing/rideFactories";
import { serveRide } from "../../../dev/testing/rideScripts";
import { buildTicket, buildTicketWithReply } from "../../../dev/testing/ticketFactories";
import { i18n } from "../../locales/i18n";

const BODY_LABEL = "What do you need help with?";

const harness = setUpAppHarness();

async function openHelp() {
  await harness.startSignedIn();
  openMenuEntry("Help and safety");
}

async function restartInHelp() {
  await harness.restartApp();
  openMenuEntry("Help and safety");
}

async function typeTicket() {
  await openHelp();
  fireEvent.changeText(await screen.findByLabelText(BODY_LABEL), "I left my bag");
}

async function sendTicket() {
  harness.server.setResponse("POST /tickets", buildTicket());
  await typeTicket();
  await tapText("Send");
  await screen.findByText("We have your request");
}

test("a ticket that cannot be sent keeps its text", async () => {
  await typeTicket();
  await harness.setOnline(false);

  await tapText("Send");

  await screen.findByText(/Connect to the internet/);
  expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue("I left my bag");
});

test("an unsent ticket's text persists across a restart", async () => {
  await typeTicket();

  await restartInHelp();

  expect(await screen.findByLabelText(BODY_LABEL)).toHaveDisplayValue("I left my bag");
});

test("an unsent ticket's safety flag persists across a restart", async () => {
  await typeTicket();
  await tapText("This is about safety");

  await restartInHelp();

  expect(await screen.findByRole("checkbox")).toBeChecked();
});

test("a sent ticket empties the form", async () => {
  await sendTicket();

  fireEvent.press(screen.getByLabelText("Back"));

  expect(await screen.findByLabelText(BODY_LABEL)).toHaveDisplayValue("");
});

test("a reply sent while the app was closed shows a toast at the next start", async () => {
  await sendTicket();
  await harness.setOnline(false);
  await harness.restartApp();
  harness.server.setResponse(
    "GET /tickets",
    buildPage([buildTicketWithReply({ unreadReplyCount: 1 })]),
  );

  await harness.setOnline(true);

  expect(await screen.findByText(/We've replied to your request/)).toBeOnTheScreen();
});

describe("with an earlier ticket", () => {
  beforeEach(async () => {
    harness.server.setResponse("GET /tickets", buildPage([buildTicketWithReply()]));
    await openHelp();
    await tapText("Your requests");
    await screen.findByText(/I left my bag/);
  });

  test("a reply that was read is not marked as new", () => {
    expect(screen.getByText("Answered")).toBeOnTheScreen();
  });

  test("the user's reply joins the conversation", async () => {
    const reply = { id: "reply-2", body: "Thanks", isFromUser: true, createdAt: buildTime() };
    const ticket = buildTicket({ version: 3, replies: [reply] });
    harness.server.setResponse("POST /tickets/ticket-1/replies", ticket);
    await tapText(/I left my bag/);
    fireEvent.changeText(await screen.findByLabelText("Write a reply"), "Thanks");

    fireEvent.press(screen.getByLabelText(i18n.t("chat:composer.send")));

    expect(await screen.findByText(/Thanks/)).toBeOnTheScreen();
  });

  test("a new reply marks the menu until the server knows that it is read", async () => {
    const findDots = () =>
      screen.queryAllByLabelText("You have a new reply", { includeHiddenElements: true });
    harness.server.setResponse("POST /tickets/ticket-1/read", buildTicketWithReply({ version: 4 }));
    harness.server.emitEvent(
      "ticket:update",
      buildTicketWithReply({ version: 3, unreadReplyCount: 1 }),
    );
    await waitFor(() => expect(findDots()).not.toHaveLength(0));

    await tapText(/I left my bag/);

    await waitFor(() => expect(findDots().length).toBe(0));
  });

  test("it opens from the list without a connection", async () => {
    await harness.setOnline(false);

    await tapText(/I left my bag/);

    expect(await screen.findByText("Zammour support")).toBeOnTheScreen();
  });
});

test("the server's support number opens the dialer", async () => {
  harness.server.setResponse("GET /config", { ...CONFIG, supportPhone: "+9611654321" });
  await openHelp();

  await tapText("Call Zammour support");

  expect(harness.services.links.openDialer).toHaveBeenCalledWith("+9611654321");
});

test("a ride's form does not show another form's draft", async () => {
  const ride = serveRide(harness.server, buildRiderRide("completed"));
  await typeTicket();

  openMenuEntry(i18n.t("ride:history.title"));
  await tapText(ride.destinationName.en);
  await tapText(/^Get help/);

  await screen.findByText(/^Tell us what happened/);
  expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue("");
});
