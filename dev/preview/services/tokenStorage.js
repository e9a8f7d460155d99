const TOKEN_KEY = "sessionToken";
const TOKENS_TO_REVOKE_KEY = "tokensToRevoke";

export async function loadToken() {
  return localStorage.getItem(TOKEN_KEY);
}

export async function saveToken(token) {
  localStorage.setItem(TOKEN_KEY, token);
}

export async function clearToken() {
  localStorage.removeItem(TOKEN_KEY);
}

export async function loadTokensToRevoke() {
  return JSON.parse(localStorage.getItem(TOKENS_TO_REVOKE_KEY)) ?? [];
}

export async function saveTokensToRevoke(tokens) {
  localStorage.setItem(TOKENS_TO_REVOKE_KEY, JSON.stringify(tokens));
}
