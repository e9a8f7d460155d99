// Exports the production Hermes bundles, and checks their size and their modules.
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { exitWithError, ROOT_DIRECTORY, runCommand } from "./commands.mjs";

const OUTPUT_DIRECTORY = "build/bundles";
const MAX_BYTECODE_BYTES = 6_000_000;
const DEV_MODULE_PATH = /^\/?(dev|e2e)\//;

function resolveOutput(fileName) {
  return path.join(ROOT_DIRECTORY, OUTPUT_DIRECTORY, fileName);
}

function readJson(fileName) {
  return JSON.parse(readFileSync(resolveOutput(fileName), "utf8"));
}

runCommand(
  `expo export --platform android --platform ios --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  {
    env: { EXPO_PUBLIC_API_URL: "https://api.zammour.example" },
  },
);

for (const [platform, { bundle }] of Object.entries(readJson("metadata.json").fileMetadata)) {
  const modulePaths = readJson(`${bundle}.map`).sources.map((source) =>
    source.replace(ROOT_DIRECTORY, ""),
  );
  const devModulePaths = modulePaths.filter((modulePath) => DEV_MODULE_PATH.test(modulePath));
  const byteCount = statSync(resolveOutput(bundle)).size;

  if (!modulePaths.includes("/App.js")) {
    exitWithError(`The ${platform} source map lacks /App.js, so its paths cannot be checked.`);
  }
  if (devModulePaths.length > 0) {
    exitWithError(`The ${platform} bundle contains ${devModulePaths.join(", ")}.`);
  }
  if (byteCount > MAX_BYTECODE_BYTES) {
    exitWithError(
      `The ${platform} bytecode is ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
    );
  }
  console.log(`${platform}: ${byteCount} bytes of bytecode from ${modulePaths.length} modules`);
}
