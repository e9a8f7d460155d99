import { fireEvent, render, screen } from "@testing-library/react-native";
import { registerRootComponent, reloadAppAsync } from "expo";
import { getLocales } from "expo-localization";
import { buildUser, CONFIG } from "../dev/testing/factories";
import { startScriptedServer } from "../dev/testing/scriptedServer";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
  reloadAppAsync: jest.fn(),
}));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: async () => ({
    status: "granted",
    android: { accuracy: "fine" },
    ios: { accuracy: "full" },
  }),
  getLastKnownPositionAsync: async () => ({
    coords: { latitude: 33.8959, longitude: 35.4822, accuracy: 10 },
  }),
  hasServicesEnabledAsync: async () => true,
}));
jest.mock("expo-notifications", () => ({
  AndroidAudioUsage: {},
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: false }),
  setNotificationHandler: jest.fn(),
}));
// The preset's mock resolves to undefined for a missing key, and the library to null.
jest.mock("expo-secure-store", () => ({
  ...jest.requireActual("expo-secure-store"),
  getItemAsync: async () => null,
}));
jest.mock("react-native-maps", () => jest.requireActual("../dev/testing/nativeMapsMock"));

let server, RootComponent;

function launchApp(languageCode) {
  getLocales.mockReturnValue([{ languageCode }]);
  render(<RootComponent />);
}

beforeAll(async () => {
  // Responses and events arrive from real sockets, at moments that no act() call can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startScriptedServer();
  server.setResponse("GET /config", CONFIG);
  server.setResponse("GET /me", buildUser());
  server.setResponse("POST /auth/code", { phone: "+96171654321", resendAfterSeconds: 60 });
  server.setResponse("POST /auth/verify", { token: "session-token", user: buildUser() });
  process.env.EXPO_PUBLIC_API_URL = server.url;
  jest.requireActual("../index");
  [RootComponent] = registerRootComponent.mock.lastCall;
});

afterAll(() => server.stop());

test("the production entry leads through sign-in to Home", async () => {
  launchApp("en");

  fireEvent.press(await screen.findByText("Skip"));
  fireEvent.changeText(await screen.findByLabelText("Mobile number"), "71 654 321");
  fireEvent.press(screen.getByText("Send code"));
  fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "123456");

  expect(await screen.findByText("Where to?")).toBeOnTheScreen();
  expect(screen.getByTestId("native-map")).toBeOnTheScreen();
});

test("the production entry offers no test login", async () => {
  launchApp("en");

  await screen.findByText("Skip");

  expect(screen.queryByTestId("test-login-panel")).toBeNull();
});

test("the first launch on an Arabic phone reloads into the right-to-left layout", async () => {
  launchApp("ar");

  await screen.findByText("EN");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
