const TOKEN_KEY = "sessionToken";

export async function loadToken() {
  return localStorage.getItem(TOKEN_KEY);
}

export async function saveToken(token) {
  localStorage.setItem(TOKEN_KEY, token);
}

export async function clearToken() {
  localStorage.removeItem(TOKEN_KEY);
}
