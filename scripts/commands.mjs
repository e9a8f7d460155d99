import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import which from "which";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");

const VIRTUALENV_BIN_DIRECTORY = path.join(SERVER_DIRECTORY, ".venv/bin");

/** The environment of child processes, with the server's and the app's tools on PATH. */
export const COMMAND_ENVIRONMENT = {
  ...process.env,
  PATH: [
    VIRTUALENV_BIN_DIRECTORY,
    path.join(ROOT_DIRECTORY, "node_modules/.bin"),
    process.env.PATH,
  ].join(path.delimiter),
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  // The generated API types would otherwise make Expo add a tsconfig.json.
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  PYTHONUNBUFFERED: "1",
};

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

export function requireProgram(program, prerequisiteName) {
  if (!which.sync(program, { nothrow: true })) {
    exitWithError(`${prerequisiteName} is missing: ${program} is not on PATH.`);
  }
}

export function requireServerPackages() {
  if (!existsSync(path.join(VIRTUALENV_BIN_DIRECTORY, "gunicorn"))) {
    exitWithError("The server's Python packages are missing: run `poetry -C server install`.");
  }
}

/** Runs a shell command to completion, and exits with its status if it fails. */
export function runCommand(command, { cwd = ROOT_DIRECTORY, env } = {}) {
  const options = { cwd, env: { ...COMMAND_ENVIRONMENT, ...env }, shell: true, stdio: "inherit" };
  const { status } = spawnSync(command, options);
  if (status !== 0) process.exit(status ?? 1);
}

export function runServerCommand(command, env) {
  requireServerPackages();
  runCommand(command, { cwd: SERVER_DIRECTORY, env });
}
