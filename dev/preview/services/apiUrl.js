/** Playwright stores its own server's address. `npm run dev` sets EXPO_PUBLIC_API_URL. */
export const apiUrl = localStorage.getItem("apiUrl") ?? process.env.EXPO_PUBLIC_API_URL;
