import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import {
  clearToken,
  loadToken,
  loadTokensToRevoke,
  saveToken,
  saveTokensToRevoke,
} from "./tokenStorage";

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

beforeEach(() => saveToken("token"));

test("a saved token is loaded", async () => {
  expect(await loadToken()).toBe("token");
});

test("a token is readable on this phone only, also while it is locked", () => {
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});

test("a cleared token leaves the keychain", async () => {
  await clearToken();

  expect(await SecureStore.getItemAsync("sessionToken")).toBeNull();
});

test("a token from an earlier installation is discarded", async () => {
  await AsyncStorage.clear();

  expect(await loadToken()).toBeNull();
});

test("clearing the session's token keeps the tokens to revoke", async () => {
  await saveTokensToRevoke(["token"]);

  await clearToken();

  expect(await loadTokensToRevoke()).toEqual(["token"]);
});
