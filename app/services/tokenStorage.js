import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "sessionToken";
const TOKENS_TO_REVOKE_KEY = "tokensToRevoke";
// The iOS keychain survives a reinstall and AsyncStorage does not, so a token without this
// marker belongs to an earlier installation.
const MARKER_KEY = "hasSessionToken";
// iOS can start the app while the screen is locked. A backup must not sign another phone in.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Resolves to null without a token, and for one whose encryption key has been invalidated. */
export async function loadToken() {
  if (!(await AsyncStorage.getItem(MARKER_KEY))) return null;
  return SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS);
}

export async function saveToken(token) {
  await SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS);
  await AsyncStorage.setItem(MARKER_KEY, "true");
}

export async function clearToken() {
  await AsyncStorage.removeItem(MARKER_KEY);
  await SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS);
}

/** The tokens of sessions that were signed out on this phone, and still exist on the server. */
export async function loadTokensToRevoke() {
  return JSON.parse(await SecureStore.getItemAsync(TOKENS_TO_REVOKE_KEY, STORE_OPTIONS)) ?? [];
}

export function saveTokensToRevoke(tokens) {
  return SecureStore.setItemAsync(TOKENS_TO_REVOKE_KEY, JSON.stringify(tokens), STORE_OPTIONS);
}
