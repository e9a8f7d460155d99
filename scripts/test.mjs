// Runs the static checks and the builds, then the tests, and stops at the first failure.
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

// On two cores, each of these uses only one, so they run side by side.
const CONCURRENT_COMMANDS = [
  "node scripts/check-static.mjs && node scripts/build-preview.mjs",
  "node scripts/check-bundles.mjs",
].map((command) => `"${command}"`);

const STEPS = [
  [runCommand, `concurrently --raw --kill-others-on-fail ${CONCURRENT_COMMANDS.join(" ")}`],
  // Many server tests wait for other processes, so three workers also suit two cores.
  [runServerCommand, "pytest --quiet --numprocesses=3 --dist=worksteal"],
  [runCommand, "jest"],
  [runCommand, "playwright test"],
];

for (const [runStep, command] of STEPS) {
  console.log(`\n> ${command}`);
  runStep(command);
}
