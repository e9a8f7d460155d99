// Runs the linters, and checks that the generated and copied files are current.
import { runCommand, runServerCommand } from "./commands.mjs";

runCommand("node scripts/build-web.mjs --check");
runServerCommand("ruff check && ruff format --check && lint-imports --no-logo && mypy");
runCommand("node scripts/generate-api.mjs --check");
runCommand("npm run --silent lint");
