import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";
import { createInterface } from "node:readline";
import serveDirectory from "sirv";
import { COMMAND_ENVIRONMENT, ROOT_DIRECTORY, SERVER_DIRECTORY } from "../../scripts/commands.mjs";

/** Starts the dev server and a Celery worker on a database, Redis and port of their own. */
export async function startApiServer() {
  const serverProcess = spawn("python", ["-m", "dev.temporary_server"], {
    cwd: SERVER_DIRECTORY,
    env: { ...COMMAND_ENVIRONMENT, OSM_EXTRACT_PATH: undefined },
    stdio: ["pipe", "pipe", "inherit"],
  });

  async function stop() {
    serverProcess.stdin.end();
    await once(serverProcess, "exit");
  }

  for await (const line of createInterface(serverProcess.stdout)) {
    const [word, url] = line.split(" ");
    if (word === "READY") return { url, stop };
  }
  throw new Error("dev.temporary_server exited before printing READY");
}

/** Serves the output of `npm run build:preview`. */
export async function startPreviewServer() {
  const server = createServer(serveDirectory(path.join(ROOT_DIRECTORY, "dev/preview/dist")));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
