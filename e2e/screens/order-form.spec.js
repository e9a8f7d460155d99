import { findText, tapButton } from "../support/controls.js";
import {
  createOrder,
  createStoreOwner,
  CUSTOMER_NAMES,
  fillOrderForm,
  PACKAGE_NOTES,
} from "../support/deliveries.js";
import { blockRequests } from "../support/device.js";
import { describeEachLanguage, expect, test } from "../support/fixtures.js";
import { overrideResponse } from "../support/responses.js";

/** Opens the order form, and types a part of the number of a past customer, `customerName`. */
async function openCustomerSuggestion({ api, openApp, language, t }) {
  const owner = await createStoreOwner(api, { locale: language });
  const [customerName] = CUSTOMER_NAMES[language];
  await createOrder(owner, { state: "searching", customerName });
  const page = await openApp(owner);
  await tapButton(page, t("orders:form.title"));
  await fillOrderForm(page, t, { phone: "701" });
  await findText(page, customerName).waitFor();
  return { page, customerName };
}

/** Creates an order at a past customer's address. Resolves to the page of its detail screen. */
async function openRepeatOrder({ api, openApp, language, t }) {
  const { page, customerName } = await openCustomerSuggestion({ api, openApp, language, t });
  await findText(page, customerName).click();
  await fillOrderForm(page, t, { amount: "640000" });
  await tapButton(page, t("orders:form.submit"));
  return page;
}

describeEachLanguage(() => {
  test("the order form needs a branch", async ({
    api,
    openApp,
    captureWithText,
    captureLoadStates,
    language,
    t,
  }) => {
    const owner = await createStoreOwner(api, { locale: language });
    // The order list prefetches the form's branches.
    const page = await openApp(owner, {
      beforeStart: (newPage) => blockRequests(newPage, "**/stores"),
    });

    await overrideResponse(page.context(), "**/stores", { items: [] });
    await tapButton(page, t("orders:form.title"));
    await captureLoadStates(page, "store-form", "**/stores");
    await captureWithText(page, "store-form-no-branch", "orders:noBranch.title");
  });

  test("a corrected order form creates a link", async ({
    api,
    openApp,
    captureScreen,
    captureWithText,
    language,
    t,
  }) => {
    const owner = await createStoreOwner(api, { locale: language });
    const page = await openApp(owner);

    await tapButton(page, t("orders:form.title"));
    await fillOrderForm(page, t, { amount: "250" });
    await tapButton(page, t("orders:form.submit"));
    await captureWithText(page, "store-form-errors", "orders:form.amountAmbiguous.lbp");
    await fillOrderForm(page, t, {
      name: CUSTOMER_NAMES[language][1],
      phone: "06 431 200",
      note: PACKAGE_NOTES[language],
      amount: "250 000",
    });
    await captureScreen(page, "store-form");
    await tapButton(page, t("orders:form.submit"));
    await captureWithText(page, "store-detail-link", "orders:link.title");
  });

  test("a suggestion fills in a past customer", async ({
    api,
    openApp,
    captureScreen,
    language,
    t,
  }) => {
    const { page, customerName } = await openCustomerSuggestion({ api, openApp, language, t });
    await captureScreen(page, "store-form-suggestion");

    await findText(page, customerName).click();

    await expect(page.getByRole("textbox", { name: t("orders:form.nameLabel") })).toHaveValue(
      customerName,
    );
    await captureScreen(page, "store-form-past-customer");
  });

  test("the store can change a past customer's address", async ({
    api,
    openApp,
    captureWithText,
    language,
    t,
  }) => {
    const page = await openRepeatOrder({ api, openApp, language, t });
    await captureWithText(page, "store-detail-past-address", "orders:agreement.hint");

    await tapButton(page, t("orders:address.change"));

    await captureWithText(page, "store-address", "places:chooseOnMap");
  });

  test("the store can agree a past customer's fee by phone", async ({
    api,
    openApp,
    captureWithText,
    language,
    t,
  }) => {
    const page = await openRepeatOrder({ api, openApp, language, t });

    await findText(page, t("orders:agreement.hint")).click();

    await captureWithText(page, "store-fee-agreement", "orders:agreement.message");
  });
});
