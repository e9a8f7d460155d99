import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import packageJson from "../../package.json";
import { isNetworkOrServerError } from "../utils/errors";
import { createHttpClient } from "./httpClient";

const STORAGE_KEY = "errorReport";
const MAX_FRAME_COUNT = 20;
const FRAME_PATTERN = /^\s+at (?:([\w$.]{1,80}) )?.*:(\d+):(\d+)\)?$/gm;

/** Omits `error.message`, which can quote a name, a number or an address. */
function buildErrorReport(error) {
  const frames = [...String(error?.stack).matchAll(FRAME_PATTERN)].slice(0, MAX_FRAME_COUNT);
  return {
    appVersion: packageJson.version,
    platform: Platform.OS,
    errorName: /^[A-Za-z]{0,55}Error$/.test(error?.name) ? error.name : "Error",
    frames: frames.map(
      ([, functionName = "", line, column]) => `${functionName}:${line}:${column}`,
    ),
  };
}

/** Keeps only the newest report. Never rejects, because a rejection would be reported in turn. */
export function storeErrorReport(error) {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(buildErrorReport(error))).catch(
    console.warn,
  );
}

/** Sends no session token, and does not use the store, which may have caused the error. */
export async function sendStoredErrorReport(apiUrl) {
  try {
    const data = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
    if (!data) return;
    const client = createHttpClient(apiUrl, () => {});
    const { error } = await client.sendRequest({ method: "POST", url: "/app-errors", data });
    if (!error || !isNetworkOrServerError(error)) await AsyncStorage.removeItem(STORAGE_KEY);
  } catch (storageError) {
    console.warn(storageError);
  }
}

export async function reportError(apiUrl, error) {
  await storeErrorReport(error);
  await sendStoredErrorReport(apiUrl);
}
