const REQUEST_TIMEOUT_MS = 8000;

/** Resolves to the response's text, or to null if the request fails or the session has ended. */
export async function fetchText(url) {
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(url, { redirect: "error", signal });
    return response.ok ? await response.text() : null;
  } catch {
    return null;
  }
}

export async function fetchJson(url) {
  return JSON.parse(await fetchText(url));
}
