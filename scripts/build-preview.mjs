// Exports the browser preview that Playwright drives.
import path from "node:path";
import { ROOT_DIRECTORY, runCommand } from "./commands.mjs";

runCommand("expo export --platform web", { cwd: path.join(ROOT_DIRECTORY, "dev/preview") });
