import { findButton, tapButton, tapDialogButton, waitUntilTappable } from "../support/controls.js";
import { blockRequests } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { mockNextResponse } from "../support/responses.js";
import {
  generatePhone,
  readSignInCode,
  registerUser,
  requestCode,
  signIn,
} from "../support/signIn.js";

function mockSuspension(page, supportPhone) {
  const error = { code: "account_suspended", details: { supportPhone } };
  return mockNextResponse(page, "**/auth/verify", { status: 403, json: { error } });
}

async function openSignIn({ openApp, t }) {
  const page = await openApp();
  await tapButton(page, t("auth:onboarding.skip"));
  return page;
}

describeEachLanguage(() => {
  test("onboarding leads to sign-in", async ({ openApp, captureWithText, t }) => {
    const page = await openApp();
    for (const name of ["rides", "safety", "rewards"]) {
      await captureWithText(page, `auth-onboarding-${name}`, `auth:onboarding.${name}.title`);
      await tapButton(page, t(`auth:onboarding.${name === "rewards" ? "start" : "next"}`));
    }

    await page.getByLabel(t("auth:signIn.phoneLabel")).fill(generatePhone());
    await captureWithText(page, "auth-sign-in", "auth:signIn.title");
  });

  test("a retried code request shows the server's rejection", async ({
    openApp,
    captureWithText,
    t,
  }) => {
    const page = await openSignIn({ openApp, t });
    await blockRequests(page, "**/auth/code");
    await requestCode(page, t, "01 654 321");
    await waitUntilTappable(findButton(page, t("actions.retry")));
    await captureWithText(page, "common-retry-dialog", "commandFailure.title");
    await page.unroute("**/auth/code");
    await tapDialogButton(page, t("actions.retry"));
    await captureWithText(page, "auth-sign-in-rejected", "auth:errors.mobile_required");
  });

  test("a wrong code shows the remaining attempts", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const page = await openSignIn({ openApp, t });
    const phone = generatePhone();
    await requestCode(page, t, phone);
    const codeInput = page.getByLabel(t("auth:code.label"));
    await codeInput.fill("482");
    await captureWithText(page, "auth-code", "auth:code.resendHint");

    const code = await readSignInCode(api, phone);
    await codeInput.fill(code === "000000" ? "111111" : "000000");

    await captureWithText(page, "auth-code-wrong", "auth:errors.wrong_code", { count: 4 });
  });

  for (const [description, name, supportPhone, expectedKey] of [
    ["with", "auth-suspended", "+9611654321", "auth:suspended.callSupport"],
    ["without", "auth-suspended-no-support-phone", null, "auth:suspended.title"],
  ]) {
    test(`a suspension is explained ${description} a support phone`, async ({
      api,
      openApp,
      captureWithText,
      t,
    }) => {
      const page = await openSignIn({ openApp, t });
      await mockSuspension(page, supportPhone);

      await signIn(page, t, api);

      await captureWithText(page, name, expectedKey);
    });
  }

  test("registration rejects an unknown invite code", async ({
    api,
    openApp,
    captureWithText,
    t,
  }) => {
    const page = await openSignIn({ openApp, t });
    await signIn(page, t, api);
    await captureWithText(page, "auth-registration", "auth:registration.title");
    await registerUser(page, t, { name: "Maya Khoury", inviteCode: "ZZZZZ" });
    await captureWithText(page, "auth-registration-rejected", "auth:errors.unknown_invite_code");
  });

  test("a profile that fails to load can be retried", async ({
    api,
    openApp,
    captureLoadStates,
    t,
  }) => {
    const page = await openApp(await api.createUser(), {
      beforeStart: (newPage) => blockRequests(newPage, "**/config"),
    });
    await captureLoadStates(page, "auth-profile", "**/config");
    await expect(findButton(page, t("actions.openMenu"))).toBeVisible();
  });

  test("the menu button opens the drawer", async ({ api, openApp, captureScreen, t }) => {
    const page = await openApp(await api.createUser());

    await tapButton(page, t("actions.openMenu"));
    await expect(page.getByRole("navigation")).toBeInViewport({ ratio: 1 });
    await captureScreen(page, "common-drawer");
  });
});
