import { AxiosError, create as createAxios } from "axios";
import { i18n } from "../locales/i18n";

export const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(apiUrl) {
  const client = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.request.use((config) => {
    config.headers.set("Accept-Language", i18n.language);
    return config;
  });
  return client;
}

/** @returns {import("../utils/errors").ApiError} */
export function convertToApiError({ response, code }) {
  if (!response) return { code: code === AxiosError.ETIMEDOUT ? "timeout" : "network" };
  // A response without our error body comes from a proxy in front of the server.
  return { status: response.status, code: "service_unavailable", ...response.data?.error };
}
