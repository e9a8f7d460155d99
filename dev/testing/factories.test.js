import Ajv from "ajv";
import addFormats from "ajv-formats";
import openApi from "../../server/openapi.json";
import { buildApplication } from "./applicationFactories";
import { BADARO, buildNearbyDriver, WORK } from "./bookingScripts";
import {
  buildBalances,
  buildCashBalance,
  buildCashDay,
  buildPackageBalance,
} from "./cashFactories";
import {
  buildActiveOrderPage,
  buildBranch,
  buildCourierDelivery,
  buildCustomer,
  buildStoreOrder,
  buildUndeliveredOrder,
} from "./deliveryFactories";
import { buildDriverState, buildEarnings, buildOffer } from "./driverFactories";
import { buildPage, buildUser, CONFIG } from "./factories";
import { buildGift, buildReservation } from "./rewardFactories";
import {
  buildDriverLocationEvent,
  buildDriverPosition,
  buildDriverRide,
  buildMessage,
  buildRiderRide,
} from "./rideFactories";
import { buildAlert, buildTicket, buildTicketWithReply } from "./ticketFactories";

/** A JSON.parse reviver that turns each OpenAPI 3.0 schema into a strict JSON Schema. */
function convertSchema(_key, schema) {
  // apispec writes a nullable reference as "any object or null, or the reference".
  if (schema?.anyOf) {
    return { anyOf: schema.anyOf.map((branch) => (branch.nullable ? { type: "null" } : branch)) };
  }
  // A nullable enum lists null, and Ajv rejects `nullable` without `type`.
  if (schema?.enum) return { enum: schema.enum };
  if (schema?.properties) return { ...schema, additionalProperties: false };
  return schema;
}

const ajv = addFormats(new Ajv({ allErrors: true, strict: false }))
  // The factories use readable IDs, such as "ride-1".
  .addFormat("uuid", true)
  .addSchema({ components: JSON.parse(JSON.stringify(openApi.components), convertSchema) }, "api");

function listSchemaErrors(schemaName, value) {
  ajv.validate(`api#/components/schemas/${schemaName}`, value);
  return ajv.errors ?? [];
}

test.each([
  ["ActiveDeliveryPage", buildActiveOrderPage([buildStoreOrder(), buildUndeliveredOrder()])],
  ["Application", buildApplication()],
  ["Balances", buildBalances({ items: [buildCashBalance()], packages: [buildPackageBalance()] })],
  ["CashDay", buildCashDay()],
  ["Config", CONFIG],
  ["Customer", buildCustomer()],
  ["DriverPosition", buildDriverPosition()],
  ["DriverState", buildDriverState()],
  ["Earnings", buildEarnings("2027-01-04")],
  ["Gift", buildGift()],
  ["JobPosition", buildDriverLocationEvent()],
  ["JobRequest", buildOffer()],
  ["Message", buildMessage(1)],
  ["NearbyDriver", buildNearbyDriver()],
  ["Place", BADARO],
  ["Reservation", buildReservation()],
  ["SavedPlace", WORK],
  ["Store", buildBranch()],
  ["TicketPage", buildPage([buildTicket(), buildTicketWithReply(), buildAlert()])],
  ["User", buildUser()],
])("the %s factory matches its schema", (schemaName, value) => {
  expect(listSchemaErrors(schemaName, value)).toEqual([]);
});

describe.each([
  "requested",
  "accepted",
  "arriving",
  "in_progress",
  "dropped_off",
  "completed",
  "cancelled",
  "expired",
])("a ride at the stage %s", (stage) => {
  test.each([
    ["RiderRide", buildRiderRide],
    ["DriverRide", buildDriverRide],
  ])("matches %s", (schemaName, buildRide) => {
    expect(listSchemaErrors(schemaName, buildRide(stage))).toEqual([]);
  });
});

describe.each([
  "awaiting_location",
  "awaiting_acceptance",
  "searching",
  "assigned",
  "picked_up",
  "delivered",
  "declined",
  "cancelled",
])("an order in the state %s", (state) => {
  test.each([
    ["StoreDelivery", buildStoreOrder],
    ["CourierDelivery", buildCourierDelivery],
  ])("matches %s", (schemaName, buildOrder) => {
    expect(listSchemaErrors(schemaName, buildOrder({ state }))).toEqual([]);
  });
});

test("an undeclared field of a nullable object is an error", () => {
  const ride = buildRiderRide("accepted", { driverPosition: buildDriverPosition({ speed: 20 }) });

  expect(listSchemaErrors("RiderRide", ride)).toContainEqual(
    expect.objectContaining({ params: { additionalProperty: "speed" } }),
  );
});
