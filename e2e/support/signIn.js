import { randomInt } from "node:crypto";
import { ApiClient } from "./ApiClient.js";
import { tapButton } from "./controls.js";

export function generatePhone() {
  return `71 ${randomInt(100, 1000)} ${randomInt(100, 1000)}`;
}

export async function requestCode(page, t, phone) {
  await page.getByLabel(t("auth:signIn.phoneLabel")).fill(phone);
  await tapButton(page, t("auth:signIn.submit"));
}

export async function readSignInCode(api, phone) {
  return (await api.get(`/dev/sign-in-code?${new URLSearchParams({ phone })}`)).code;
}

/** Resolves to an ApiClient with another session of the user of `client`. */
export async function createSecondSession(client) {
  const { phone } = client.user;
  await client.post("/auth/code", { phone });
  const code = await readSignInCode(client, phone);
  return new ApiClient(client.url, await client.post("/auth/verify", { phone, code }));
}

/** Goes from the sign-in screen through code entry. */
export async function signIn(page, t, api, phone = generatePhone()) {
  await requestCode(page, t, phone);
  const codeInput = page.getByLabel(t("auth:code.label"));
  await codeInput.waitFor();
  await codeInput.fill(await readSignInCode(api, phone));
}

export async function registerUser(page, t, { name, inviteCode = "" }) {
  await page.getByLabel(t("auth:registration.nameLabel")).fill(name);
  await page.getByLabel(t("auth:registration.inviteLabel")).fill(inviteCode);
  await tapButton(page, t("auth:registration.submit"));
}
