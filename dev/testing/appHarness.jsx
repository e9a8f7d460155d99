import { act, cleanup, render, screen, waitFor } from "@testing-library/react-native";
import App from "../../App";
import { buildUser } from "./factories";
import { setUpHarness } from "./harness";

/** Returns a harness that renders the whole app. */
export function setUpAppHarness() {
  const harness = {
    /** Starts the app with whatever the phone has stored, and waits for its first screen. */
    async startApp() {
      render(<App services={harness.services} />);
      await screen.findAllByText("SOS");
    },

    async startSignedIn(user = buildUser()) {
      harness.server.setResponse("GET /me", user);
      await harness.services.tokenStorage.saveToken("session-token");
      await harness.startApp();
      await screen.findAllByLabelText("Open menu", { includeHiddenElements: true });
      await harness.waitForSocket();
    },

    async restartApp() {
      screen.unmount();
      await harness.startApp();
    },

    waitForSocket: () => waitFor(() => expect(harness.server.countSockets()).toBe(1)),
    setOnline: (isOnline) => act(async () => harness.services.connectivity.setOnline(isOnline)),
  };

  beforeEach(() => {
    // Responses and events arrive from real sockets, at moments that no act() call can wrap.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  });

  return setUpHarness(harness, cleanup);
}
