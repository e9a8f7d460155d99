const REQUEST_TIMEOUT_MS = 10_000;

export const LINK_TOKEN = location.pathname.split("/").pop();

/** Requests `path` in the page's language. With a `body`, it is a JSON POST. */
export function sendRequest(path, { query, body } = {}) {
  const parameters = new URLSearchParams({ ...query, lang: document.documentElement.lang });
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  return fetch(`${path}?${parameters}`, {
    signal: controller.signal,
    ...(body && {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    }),
  });
}

/** Resolves to the API's JSON, which has `error` after an error status or a network failure. */
export function callApi(path, options) {
  return sendRequest(path, options)
    .then((response) => response.json())
    .catch(() => ({ error: { code: "request_failed" } }));
}
