import "react-native-gesture-handler/jestSetup";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { Platform, ReactNativeVersion } from "react-native";
import { i18n } from "../../app/locales/i18n";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

// The preset reports version 1000, for which the drawer falls back to a deprecated API.
Platform.constants.reactNativeVersion = ReactNativeVersion;

configure({ asyncUtilTimeout: 15_000 });

const consoleSpies = ["warn", "error"].map((method) => jest.spyOn(console, method));

beforeEach(async () => {
  await AsyncStorage.clear();
  await i18n.changeLanguage("en");
});

// A warning or an error on the console fails its test.
afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockClear());
  expect(messages).toEqual([]);
});
