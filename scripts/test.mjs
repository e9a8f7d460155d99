// Runs every check, the quickest first, and stops at the first failure.
import { CHROMIUM_PATH } from "./chromium.mjs";
import {
  requireProgram,
  requireServerPackages,
  runCommand,
  runServerCommand,
} from "./commands.mjs";

requireServerPackages();
requireProgram("redis-server", "Redis");
requireProgram(CHROMIUM_PATH, "Chromium (or CHROMIUM_PATH)");

const STEPS = [
  [runCommand, "node scripts/build-web.mjs --check"],
  [runServerCommand, "ruff check && ruff format --check && lint-imports --no-logo && mypy"],
  [runCommand, "node scripts/generate-api.mjs --check"],
  [runCommand, "npm run --silent lint"],
  // Many server tests wait for other processes, so three workers also suit two cores.
  [runServerCommand, "pytest --quiet --numprocesses=3 --dist=worksteal"],
  [runCommand, "jest"],
  [runCommand, "node scripts/check-bundles.mjs"],
  [runCommand, "node scripts/build-preview.mjs && playwright test"],
];

for (const [runStep, command] of STEPS) {
  console.log(`\n> ${command}`);
  runStep(command);
}
