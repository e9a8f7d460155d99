import { findButton, tapButton, tapDialogButton, waitUntilTappable } from "../support/controls.js";
import { blockRequests } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { mockNextResponse } from "../support/responses.js";
import { generatePhone, readSignInCode, registerUser, requestCode } from "../support/signIn.js";

function mockSuspension(page, supportPhone) {
  const error = { code: "account_suspended", details: { supportPhone } };
  return mockNextResponse(page, "**/auth/verify", { status: 403, json: { error } });
}

describeEachLanguage(() => {
  test("onboarding and sign-in screens", async ({ api, openApp, captureWithText, t }) => {
    const page = await openApp();
    for (const name of ["rides", "safety", "rewards"]) {
      await captureWithText(page, `auth-onboarding-${name}`, `auth:onboarding.${name}.title`);
      await tapButton(page, t(`auth:onboarding.${name === "rewards" ? "start" : "next"}`));
    }

    const phone = generatePhone();
    await page.getByLabel(t("auth:signIn.phoneLabel")).fill(phone);
    await captureWithText(page, "auth-sign-in", "auth:signIn.title");
    await blockRequests(page, "**/auth/code");
    await requestCode(page, t, "01 654 321");
    await waitUntilTappable(findButton(page, t("actions.retry")));
    await captureWithText(page, "common-retry-dialog", "commandFailure.title");
    await page.unroute("**/auth/code");
    await tapDialogButton(page, t("actions.retry"));
    await captureWithText(page, "auth-sign-in-refused", "auth:errors.mobile_required");

    await requestCode(page, t, phone);
    const codeInput = page.getByLabel(t("auth:code.label"));
    await codeInput.fill("482");
    await captureWithText(page, "auth-code", "auth:code.resendHint");
    const code = await readSignInCode(api, phone);
    for (const [name, supportPhone, key] of [
      ["auth-suspended", "+9611654321", "auth:suspended.callSupport"],
      ["auth-suspended-no-support-phone", null, "auth:suspended.title"],
    ]) {
      await mockSuspension(page, supportPhone);
      await codeInput.fill(code);
      await captureWithText(page, name, key);

      await tapButton(page, t("auth:code.changeNumber"));
      await mockNextResponse(page, "**/auth/code", { json: { phone, resendAfterSeconds: 0 } });
      await requestCode(page, t, phone);
    }
    await codeInput.fill(code === "000000" ? "111111" : "000000");
    await captureWithText(page, "auth-code-wrong", "auth:errors.wrong_code", { count: 4 });

    await codeInput.fill(code);
    await captureWithText(page, "auth-registration", "auth:registration.title");
    await registerUser(page, t, { name: "Maya Khoury", inviteCode: "ZZZZZ" });
    await captureWithText(page, "auth-registration-refused", "auth:errors.unknown_invite_code");
  });

  test("profile loading and the drawer", async ({
    api,
    openApp,
    captureScreen,
    captureLoadStates,
    t,
  }) => {
    const page = await openApp(await api.createUser(), {
      beforeStart: (newPage) => blockRequests(newPage, "**/config"),
    });
    await captureLoadStates(page, "auth-profile", "**/config");

    await tapButton(page, t("actions.openMenu"));
    await expect(page.getByRole("navigation")).toBeInViewport({ ratio: 1 });
    await captureScreen(page, "common-drawer");
  });
});
