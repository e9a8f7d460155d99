// Writes server/openapi.json and app/api/generated/. With --check, fails if any of them is stale.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { generateEndpoints } from "@rtk-query/codegen-openapi";
import prettier from "prettier";
import ts from "typescript";
import { exitWithError, ROOT_DIRECTORY, runServerCommand } from "./commands.mjs";

const HEADER = "// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n";
const WORKING_SPEC_PATH = path.join(ROOT_DIRECTORY, "build/openapi.json");

// Each constant of enums.js, and the "Schema.property" whose `enum` gives its members.
const ENUM_SOURCES = {
  ApplicationState: "Application.state",
  DebtKind: "StoreDelivery.debt",
  DeliveryCancelReason: "StoreDelivery.cancelReason",
  DeliveryFailureReason: "DeliveryFailure.reason",
  DeliveryState: "StoreDelivery.state",
  DistanceSource: "RiderRide.distanceSource",
  DriverStatus: "DriverProfile.status",
  JobType: "JobRequest.type",
  OfferState: "OfferStatus.state",
  PhotoKind: "ApplicationPhoto.kind",
  PointsReason: "PointsEntry.reason",
  RatingReason: "RideRating.reasons",
  ReservationState: "Reservation.state",
  RideCancelReason: "RiderRide.cancelReason",
  RideState: "RiderRide.state",
  Role: "User.roles",
  SavedPlaceKind: "SavedPlace.kind",
  TicketKind: "Ticket.kind",
  TicketState: "Ticket.state",
  UnassignmentReason: "CourierDelivery.replacementReason",
  UpdateKind: "DriverUpdate.kind",
  VehicleColour: "DriverProfile.vehicleColour",
};

function readSpecText() {
  mkdirSync(path.dirname(WORKING_SPEC_PATH), { recursive: true });
  runServerCommand("flask --app dev.wsgi openapi write ../build/openapi.json");
  return readFileSync(WORKING_SPEC_PATH, "utf8");
}

/** Returns the generator's TypeScript. Every request body is passed as `body`. */
function generateEndpointSource(spec) {
  const generatorSpec = structuredClone(spec);
  for (const operation of Object.values(generatorSpec.paths).flatMap(Object.values)) {
    // The generator names the argument after the schema, unless the schema is anonymous.
    const content = operation.requestBody?.content["application/json"];
    if (content) content.schema = { allOf: [content.schema] };
  }
  writeFileSync(WORKING_SPEC_PATH, JSON.stringify(generatorSpec));
  return generateEndpoints({
    schemaFile: WORKING_SPEC_PATH,
    apiFile: "../baseApi",
    apiImport: "baseApi",
    exportName: "api",
    hooks: true,
    tag: true,
    encodePathParams: true,
    // An estimate is a POST only because its input is a body.
    endpointOverrides: [{ pattern: "estimateRide", type: "query", providesTags: [] }],
  });
}

function extractJavaScript(source) {
  return ts.transpile(source, { target: ts.ScriptTarget.ESNext, module: ts.ModuleKind.ESNext });
}

function extractTypes(source) {
  const sourceFile = ts.createSourceFile("endpoints.ts", source, ts.ScriptTarget.ESNext, true);
  const typeAliases = sourceFile.statements.filter(ts.isTypeAliasDeclaration);
  return typeAliases.map((typeAlias) => typeAlias.getText()).join("\n");
}

function collectPagedLists(spec) {
  return Object.entries(spec.paths)
    .filter(([, { get }]) => get?.parameters?.some(({ name }) => name === "cursor"))
    .map(([url, { get }]) => [get.operationId, { url, tag: get.tags[0] }]);
}

/** Returns the limits of each request body's fields, by operation. */
function collectInputRules(spec) {
  return Object.values(spec.paths)
    .flatMap(Object.values)
    .flatMap(({ operationId, requestBody }) => {
      const reference = requestBody?.content["application/json"]?.schema.$ref;
      if (!reference) return [];
      const { properties = {}, required = [] } = spec.components.schemas[path.basename(reference)];
      const fieldRules = Object.entries(properties).map(([name, property]) => {
        const { minLength, maxLength, minimum, maximum, maxItems, pattern } = property;
        const limits = { minLength, maxLength, minimum, maximum, maxItems, pattern };
        const ageLimits = {
          minimumAge: property["x-minimum-age"],
          maximumAge: property["x-maximum-age"],
        };
        return [name, { isRequired: required.includes(name), ...limits, ...ageLimits }];
      });
      return [[operationId, Object.fromEntries(fieldRules)]];
    });
}

function declareConstant(name, entries) {
  return `export const ${name} = ${JSON.stringify(Object.fromEntries(entries))};`;
}

function declareEnum(name, values) {
  const members = values
    .filter(Boolean)
    .map((value) => [value.toUpperCase().replace(":", "_"), value]);
  return declareConstant(name, members);
}

function declareEnums(spec) {
  const declarations = Object.entries(ENUM_SOURCES).map(([name, source]) => {
    const [schemaName, propertyName] = source.split(".");
    const property = spec.components.schemas[schemaName].properties[propertyName];
    return declareEnum(name, (property.items ?? property).enum);
  });
  const eventNames = Object.values(spec["x-socket-events"]).flatMap(Object.keys);
  return [...declarations, declareEnum("SocketEvent", eventNames)].join("\n\n");
}

function writeOutput(relativePath, text) {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  if (!process.argv.includes("--check")) {
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, text);
  } else if (!existsSync(outputPath) || readFileSync(outputPath, "utf8") !== text) {
    exitWithError(`${relativePath} is stale: run \`npm run generate:api\`.`);
  }
}

async function writeModule(fileName, source) {
  const filepath = `app/api/generated/${fileName}`;
  const options = await prettier.resolveConfig(path.join(ROOT_DIRECTORY, filepath));
  writeOutput(filepath, await prettier.format(HEADER + source, { ...options, filepath }));
}

const specText = readSpecText();
const spec = JSON.parse(specText);
const endpointSource = await generateEndpointSource(spec);

writeOutput("server/openapi.json", specText);
await writeModule("endpoints.js", extractJavaScript(endpointSource));
await writeModule("types.d.ts", extractTypes(endpointSource));
await writeModule("pagedLists.js", declareConstant("PAGED_LISTS", collectPagedLists(spec)));
await writeModule("inputRules.js", declareConstant("INPUT_RULES", collectInputRules(spec)));
await writeModule("enums.js", declareEnums(spec));
