/** Playwright stores its own server's address. `npm run dev` serves the API on port 8000. */
export const apiUrl = localStorage.getItem("apiUrl") ?? `http://${window.location.hostname}:8000`;
