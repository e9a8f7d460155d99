import {
  findButton,
  findText,
  tapButton,
  tapDialogButton,
  waitUntilTappable,
} from "../support/controls.js";
import { blockRequests } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { generatePhone, readSignInCode, requestCode } from "../support/signIn.js";

describeEachLanguage(() => {
  test("onboarding and sign-in screens", async ({ api, openApp, captureScreen, t }) => {
    const page = await openApp();
    for (const [name, buttonKey] of [
      ["rides", "next"],
      ["safety", "next"],
      ["rewards", "start"],
    ]) {
      await expect(findText(page, t(`auth:onboarding.${name}.title`))).toBeVisible();
      await captureScreen(page, `auth-onboarding-${name}`);
      await tapButton(page, t(`auth:onboarding.${buttonKey}`));
    }

    const phone = generatePhone();
    await page.getByLabel(t("auth:signIn.phoneLabel")).fill(phone);
    await captureScreen(page, "auth-sign-in");

    await blockRequests(page, "**/auth/code");
    await requestCode(page, t, "01 654 321");
    await waitUntilTappable(findButton(page, t("actions.retry")));
    await captureScreen(page, "common-retry-dialog");

    await page.unroute("**/auth/code");
    await tapDialogButton(page, t("actions.retry"));
    await expect(findText(page, t("auth:errors.mobile_required"))).toBeVisible();
    await captureScreen(page, "auth-sign-in-refused");

    await requestCode(page, t, phone);
    const codeInput = page.getByLabel(t("auth:code.label"));
    await codeInput.fill("482");
    await captureScreen(page, "auth-code");

    const code = await readSignInCode(api, phone);
    await codeInput.fill(code === "000000" ? "111111" : "000000");
    await expect(findText(page, t("auth:errors.wrong_code", { count: 4 }))).toBeVisible();
    await captureScreen(page, "auth-code-wrong");

    await codeInput.fill(code);
    await expect(findButton(page, t("auth:registration.submit"))).toBeVisible();
    await captureScreen(page, "auth-registration");
  });

  test("drawer", async ({ api, openApp, captureScreen, t }) => {
    const page = await openApp(await api.createUser());
    await tapButton(page, t("actions.openMenu"));
    await expect(page.getByRole("navigation")).toBeInViewport({ ratio: 1 });
    await captureScreen(page, "common-drawer");
  });
});
