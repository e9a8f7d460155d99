import { bookRide, pickDriver } from "../support/booking.js";
import { findText, tapButton, tapDialogButton } from "../support/controls.js";
import { readHandoff, restartApp } from "../support/device.js";
import {
  acceptOffer,
  arriveAtDestination,
  arriveAtPickup,
  completeJob,
  enterPin,
  findPinInput,
  openOnlineDriverApp,
} from "../support/driver.js";
import { expect, test } from "../support/fixtures.js";
import {
  advanceRide,
  createRide,
  DRIVER_START,
  getIncorrectPin,
  moveDriver,
  PICKUP,
} from "../support/rides.js";
import {
  expectStage,
  findAmount,
  findDriverStep,
  findPin,
  findRiderHeading,
  openRideOnBothPhones,
} from "../support/trip.js";

test("a ride goes from Home to the receipt", async ({ api, openApp, t }) => {
  const rider = await api.createUser();
  const riderPage = await openApp(rider, { position: PICKUP });
  const { driver, page: driverPage } = await openOnlineDriverApp({ api, openApp, t });

  const ride = await bookRide(riderPage, t, driver);
  const trip = { rider, ride, riderPage, driverPage };
  await expectStage(trip, t, "requested");
  await acceptOffer(driverPage, t);
  await expectStage(trip, t, "accepted");
  await arriveAtPickup(driverPage, t);
  await expectStage(trip, t, "arriving");
  await expect(findPin(riderPage, t, ride.pin)).toBeVisible();
  await enterPin(driverPage, t, ride.pin);
  await expectStage(trip, t, "in_progress");
  await arriveAtDestination(driverPage, t);
  await expectStage(trip, t, "dropped_off");
  const { finalFareLbp } = await rider.get(`/rides/${ride.id}`);
  await expect(findAmount(riderPage, finalFareLbp)).toBeVisible();
  await expect(findAmount(driverPage, finalFareLbp)).toBeVisible();
  await completeJob(driverPage, t);

  await expectStage(trip, t, "completed");
  await expect(findAmount(riderPage, finalFareLbp)).toBeVisible();
  await expect(findText(riderPage, `+${10 + Math.floor(finalFareLbp / 50_000)}`)).toBeVisible();
});

test("acceptance check 3: three wrong PINs lock entry for 2 minutes", async ({
  api,
  openApp,
  t,
}) => {
  const trip = await openRideOnBothPhones({ api, openApp, t }, "accepted");
  const { ride, driverPage } = trip;
  await arriveAtPickup(driverPage, t);

  for (let attempt = 0; attempt < 3; attempt++)
    await enterPin(driverPage, t, getIncorrectPin(ride));

  await expect(findText(driverPage, /Try again in (2:00|1:[345]\d)/)).toBeVisible();
  await expect(findPinInput(driverPage, t)).not.toBeEditable();
  await expectStage(trip, t, "arriving");

  await api.advanceClock(120);
  await restartApp(driverPage);
  await enterPin(driverPage, t, ride.pin);
  await expectStage(trip, t, "in_progress");
});

test("acceptance check 4: the PIN starts the trip on both phones", async ({ api, openApp, t }) => {
  const { ride, riderPage, driverPage } = await openRideOnBothPhones(
    { api, openApp, t },
    "arriving",
  );
  await findPinInput(driverPage, t).fill(ride.pin);

  await tapButton(driverPage, t("driver:pin.submit"));

  await Promise.all([
    expect(findRiderHeading(riderPage, t, "in_progress")).toBeVisible({ timeout: 3000 }),
    expect(findDriverStep(driverPage, t, "in_progress")).toBeVisible({ timeout: 3000 }),
  ]);
});

test("acceptance check 6: a shared link is live, then ends", async ({
  api,
  openApp,
  openPage,
  t,
}) => {
  const trip = await createRide(api, "in_progress");
  const riderPage = await openApp(trip.rider);
  await tapButton(riderPage, t("ride:live.share"));
  const [url] = (await readHandoff(riderPage, "share")).match(/http\S+/);
  const sharedPage = await openPage();
  await sharedPage.goto(url);
  await expect(sharedPage.locator(".vehicle-marker")).toBeVisible();

  await moveDriver(trip.driver, PICKUP);
  await expect
    .poll(async () =>
      JSON.parse(await sharedPage.locator("#progress").getAttribute("data-position")),
    )
    .toMatchObject(PICKUP);

  await advanceRide(trip, "completed");
  await api.advanceClock(3600);
  await sharedPage.reload();
  await expect(sharedPage.getByRole("heading", { name: "Trip ended" })).toBeVisible();
});

test("an expired request returns to the picker with the trip kept", async ({ api, openApp, t }) => {
  const { rider, driver, ride } = await createRide(api, "requested");
  const page = await openApp(rider);
  await expect(findRiderHeading(page, t, "requested")).toBeVisible();

  await moveDriver(driver, DRIVER_START, 30);
  // The worker's countdown runs in real time, but reading an overdue request expires it too.
  await driver.get(`/rides/${ride.id}`);

  await expect(findText(page, t("ride:outcomes.expired", { name: "Karim" }))).toBeVisible();
  const { route, pickupName, destinationName } = ride;
  expect(await pickDriver(page, driver)).toMatchObject({ route, pickupName, destinationName });
});

test("the rider's cancellation reaches the driver", async ({ api, openApp, t }) => {
  const { riderPage, driverPage } = await openRideOnBothPhones({ api, openApp, t }, "accepted");

  await tapButton(riderPage, t("actions.cancel"));
  await tapDialogButton(riderPage, t("ride:cancel.confirm"));

  await expect(findText(driverPage, t("driver:cancellation.byRider"))).toBeVisible();
});
