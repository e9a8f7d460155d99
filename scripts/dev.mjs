// Starts the whole product for development. Ctrl-C stops every process.
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import path from "node:path";
import concurrently from "concurrently";
import {
  COMMAND_ENVIRONMENT,
  exitWithError,
  ROOT_DIRECTORY,
  runCommand,
  runServerCommand,
  SERVER_DIRECTORY,
} from "./commands.mjs";

const PORTS = { api: 8000, phone: 8081, preview: 8082 };

function findNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return process.env.DEV_HOST ?? lanAddress?.address ?? "localhost";
}

function requireFreePort(port) {
  return new Promise((resolve) => {
    const server = createServer()
      .once("error", () => exitWithError(`Port ${port} is in use: stop the program that holds it.`))
      .listen(port, () => server.close(resolve));
  });
}

function describeServerProcess(name, command) {
  return { name, command, cwd: SERVER_DIRECTORY };
}

function describeMetroProcess(name, options) {
  const command = `expo start --port ${PORTS[name]} ${options}`;
  return { name, command, cwd: path.join(ROOT_DIRECTORY, "dev", name) };
}

const host = findNetworkAddress();
const apiUrl = `http://${host}:${PORTS.api}`;
const env = {
  PUBLIC_URL: apiUrl,
  EXPO_PUBLIC_API_URL: apiUrl,
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
  ...COMMAND_ENVIRONMENT,
  BROWSER: "none",
};

await Promise.all(Object.values(PORTS).map(requireFreePort));
runCommand("node scripts/build-web.mjs");
runServerCommand("python -m dev.prepare", env);

console.log(`
  Browser preview    http://localhost:${PORTS.preview}
  Phone (dev build)  http://${host}:${PORTS.phone}
  API                ${apiUrl}
  Reviewer console   http://localhost:${PORTS.api}/console
`);

const processes = [
  describeServerProcess(
    "api",
    `gunicorn -c python:zammour.gunicorn_config --bind 0.0.0.0:${PORTS.api} --reload --graceful-timeout 1 dev.wsgi:app`,
  ),
  describeServerProcess("worker", "celery --quiet --app dev.worker worker --concurrency 1"),
  describeServerProcess(
    "scheduler",
    "celery --quiet --app dev.worker beat --scheduler celery.beat:Scheduler",
  ),
  describeServerProcess("simulation", `python -m dev.simulation http://127.0.0.1:${PORTS.api}`),
  describeMetroProcess("phone", "--dev-client"),
  describeMetroProcess("preview", "--web"),
];
const { result } = concurrently(
  processes.map((description) => ({ ...description, env })),
  { killOthersOn: ["failure", "success"], prefixColors: ["auto"] },
);
await result.catch(() => process.exit(1));
