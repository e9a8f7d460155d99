import { AxiosError, create as createAxios } from "axios";
import packageJson from "../../package.json";
import { i18n } from "../locales/i18n";
import { serverTimeReceived } from "./actions";

export const REQUEST_TIMEOUT_MS = 10_000;

/** @returns {import("../utils/errors").ApiError} */
function convertToApiError({ response, code, config }, elapsedMs) {
  // A response without our error body comes from a proxy in front of the server.
  if (response) {
    return { status: response.status, code: "service_unavailable", ...response.data?.error };
  }
  // On Android, React Native reports a timeout as a network failure.
  const hasTimedOut = config?.timeout > 0 && elapsedMs >= config.timeout;
  return { code: code === AxiosError.ETIMEDOUT || hasTimedOut ? "timeout" : "network" };
}

/** An HTTP client that reports the server's time of each response as an action. */
export function createHttpClient(apiUrl, dispatch) {
  const axios = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { "X-App-Version": packageJson.version },
    transitional: { clarifyTimeoutError: true },
  });

  function reportServerTime(response, sentAtMs) {
    const serverTimeMs = Date.parse(response?.headers["x-server-time"]);
    if (Number.isNaN(serverTimeMs)) return;
    dispatch(serverTimeReceived({ serverTimeMs, sentAtMs, receivedAtMs: Date.now() }));
  }

  return {
    /** Takes an axios `config`. Resolves to `{ data }` or `{ error }`. */
    async sendRequest(config) {
      const headers = { "Accept-Language": i18n.language, ...config.headers };
      const sentAtMs = Date.now();
      try {
        const response = await axios.request({ ...config, headers });
        reportServerTime(response, sentAtMs);
        return { data: response.data };
      } catch (error) {
        reportServerTime(error.response, sentAtMs);
        return { error: convertToApiError(error, Date.now() - sentAtMs) };
      }
    },
  };
}
