import { fireEvent, screen } from "@testing-library/react-native";
import { setUpAppHarness } from "../../../../dev/testing/appHarness";
import {
  buildDriverState,
  buildEarnings,
  buildOffer,
  DRIVER_USER,
} from "../../../../dev/testing/driverFactories";
import { CONFIG } from "../../../../dev/testing/factories";
import { addDays, formatDate, getCalendarDate, getWeekdayIndex } from "../../../utils/dates";

const EARNINGS_ROUTE = "GET /driver/earnings";
const TODAY = getCalendarDate(Date.now());
const MONDAY = addDays(TODAY, -getWeekdayIndex(TODAY));

const harness = setUpAppHarness();

beforeEach(() => {
  const todayEarnings = { date: TODAY, cashLbp: 0, rideCount: 0, deliveryCount: 0 };
  harness.server.setResponse("GET /driver/state", buildDriverState());
  harness.server.setResponse("GET /driver/earnings/today", todayEarnings);
  harness.server.setResponse(EARNINGS_ROUTE, buildEarnings(MONDAY));
});

async function openEarnings() {
  fireEvent.press(await screen.findByText(/^Today · /));
  await screen.findByText("Driven");
}

describe("the earnings screen", () => {
  beforeEach(async () => {
    await harness.startSignedIn(DRIVER_USER);
    await openEarnings();
  });

  test("lists the jobs of a day in the previous week", async () => {
    const previousMonday = addDays(MONDAY, -7);
    harness.server.setResponse(EARNINGS_ROUTE, buildEarnings(previousMonday));
    fireEvent.press(screen.getByLabelText("Previous week"));

    fireEvent.press(await screen.findByLabelText(`${formatDate(previousMonday)} · 220,000 LBP`));

    expect(screen.getByText("Achrafieh")).toBeOnTheScreen();
  });

  test("has no week after the current one", () => {
    expect(screen.getByLabelText("Next week")).toBeDisabled();
  });

  test("shows a week that failed to load without a total", async () => {
    harness.server.setErrorResponse(EARNINGS_ROUTE, 503, "service_unavailable");

    fireEvent.press(screen.getByLabelText("Previous week"));

    expect(await screen.findByText("We couldn't load this")).toBeOnTheScreen();
    expect(screen.queryByText("220,000 LBP")).toBeNull();
  });

  test("shows the loaded week after a restart without a connection", async () => {
    await harness.setOnline(false);
    await harness.restartApp();

    await openEarnings();

    expect(screen.getByText("220,000 LBP")).toBeOnTheScreen();
  });
});

test("the week's dollar value uses its jobs' rate, and not today's", async () => {
  harness.server.setResponse("GET /config", { ...CONFIG, lbpPerUsd: 110_000 });
  // On a Monday, the day's total and its job would show the same dollar value as the week.
  harness.server.setResponse(EARNINGS_ROUTE, { ...buildEarnings(MONDAY), jobs: [] });
  await harness.startSignedIn(DRIVER_USER);

  await openEarnings();

  expect(screen.getByText(/≈ \$2\.50/)).toBeOnTheScreen();
});

test("the home card's dollar value uses its jobs' rate, and not today's", async () => {
  harness.server.setResponse("GET /config", { ...CONFIG, lbpPerUsd: 110_000 });
  harness.server.setResponse("GET /driver/earnings/today", buildEarnings(TODAY).days[0]);

  await harness.startSignedIn(DRIVER_USER);

  expect(await screen.findByText(/≈ \$2\.50/)).toBeOnTheScreen();
});

describe("a busy area", () => {
  beforeEach(() => {
    const items = [{ lat: 33.895, lng: 35.4825, radiusMeters: 325 }];
    harness.server.setResponse("GET /driver/busy-areas", { items, nextCursor: null });
    return harness.startSignedIn(DRIVER_USER);
  });

  test("is labelled on the idle map", async () => {
    expect(await screen.findByText("Busy now", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("is hidden during a request", async () => {
    await screen.findByTestId("circle", { includeHiddenElements: true });

    harness.server.emitEvent("request:new", buildOffer());

    await screen.findByText("Accept");
    expect(screen.queryByTestId("circle", { includeHiddenElements: true })).toBeNull();
  });
});
