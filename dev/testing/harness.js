import { CONFIG } from "./factories";
import { createFakeServices } from "./fakeServices";
import { startScriptedServer } from "./scriptedServer";

/**
 * Gives `harness` a new scripted `server` and fake `services` before each test of the calling
 * file, and calls `stopClient` after it. Returns `harness`.
 */
export function setUpHarness(harness, stopClient) {
  beforeEach(async () => {
    harness.server = await startScriptedServer();
    harness.server.setResponse("GET /config", CONFIG);
    harness.services = createFakeServices(harness.server.url);
  });

  afterEach(async () => {
    stopClient?.();
    await harness.server.stop();
  });

  return harness;
}
