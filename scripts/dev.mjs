// Starts the whole product for development, with the settings of .env. Ctrl-C stops every process.
import { existsSync, readFileSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { parseEnv } from "node:util";
import concurrently from "concurrently";
import {
  COMMAND_ENVIRONMENT,
  exitWithError,
  ROOT_DIRECTORY,
  runCommand,
  runServerCommand,
  SERVER_DIRECTORY,
} from "./commands.mjs";

const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, ".env");
const MAX_PORT = 65_535;
const POLL_INTERVAL_MS = 500;

function readEnvFile() {
  return existsSync(ENV_FILE_PATH) ? parseEnv(readFileSync(ENV_FILE_PATH, "utf8")) : {};
}

/** Resolves to the port that the variable `name` sets. Exits if it is invalid or in use. */
function requireFreePort(variables, name, defaultPort) {
  const port = Number(variables[name] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    exitWithError(`${name} must be an integer from 1 to ${MAX_PORT}, got "${variables[name]}".`);
  }
  return new Promise((resolve) => {
    const server = createServer()
      .once("error", ({ message }) => exitWithError(`Set ${name} to a free port (${message}).`))
      .listen(port, "127.0.0.1", () => server.close(() => resolve(port)));
  });
}

function describeServerProcess(name, command) {
  return { name, command, cwd: SERVER_DIRECTORY };
}

function describeMetroProcess(name, options) {
  return { name, command: `expo start ${options}`, cwd: path.join(ROOT_DIRECTORY, "dev", name) };
}

/** Requests `url` until its server accepts the connection, and resolves to the response's body. */
async function waitForResponse(url) {
  for (;;) {
    try {
      return await (await fetch(url)).text();
    } catch {
      await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }
}

/** Metro builds a bundle on its first request, during which the browser shows a blank page. */
async function buildPreviewBundle(previewUrl) {
  const html = await waitForResponse(previewUrl);
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await waitForResponse(previewUrl + bundlePath);
}

const variables = { ...readEnvFile(), ...COMMAND_ENVIRONMENT };
const apiPort = await requireFreePort(variables, "API_PORT", 8000);
const phonePort = await requireFreePort(variables, "PHONE_PORT", 8081);
const previewPort = await requireFreePort(variables, "PREVIEW_PORT", 8082);

// The /dev routes sign anyone in, so the servers listen on the network only if DEV_HOST is set.
const { host, bindAddress, metroHostType } = variables.DEV_HOST
  ? { host: variables.DEV_HOST, bindAddress: "0.0.0.0", metroHostType: "lan" }
  : { host: "localhost", bindAddress: "127.0.0.1", metroHostType: "localhost" };
const apiUrl = `http://${host}:${apiPort}`;
const env = {
  PUBLIC_URL: apiUrl,
  EXPO_PUBLIC_API_URL: apiUrl,
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
  ...variables,
  BROWSER: "none",
};

runCommand("node scripts/build-web.mjs");
runServerCommand("python -m dev.prepare", env);

const processes = [
  describeServerProcess(
    "api",
    `gunicorn -c python:zammour.gunicorn_config --bind ${bindAddress}:${apiPort} --reload --graceful-timeout 1 dev.wsgi:app`,
  ),
  describeServerProcess("worker", "celery --quiet --app dev.worker worker --concurrency 1"),
  describeServerProcess(
    "scheduler",
    "celery --quiet --app dev.worker beat --scheduler celery.beat:Scheduler",
  ),
  describeServerProcess("simulation", `python -m dev.simulation http://127.0.0.1:${apiPort}`),
  describeMetroProcess("phone", `--dev-client --host ${metroHostType} --port ${phonePort}`),
  describeMetroProcess("preview", `--web --host localhost --port ${previewPort}`),
];
concurrently(
  processes.map((description) => ({ ...description, env })),
  { killOthersOn: ["failure", "success"], prefixColors: ["auto"] },
).result.then(
  () => process.exit(0),
  () => process.exit(1),
);

console.log("Building the preview. Its address follows when it is ready.");
await buildPreviewBundle(`http://127.0.0.1:${previewPort}`);
await waitForResponse(`http://127.0.0.1:${apiPort}/config`);

console.log(`
  Browser preview    http://localhost:${previewPort}
  Phone (dev build)  ${variables.DEV_HOST ? `http://${host}:${phonePort}` : "set DEV_HOST in .env"}
  API                ${apiUrl}
  Reviewer console   http://localhost:${apiPort}/console
`);
