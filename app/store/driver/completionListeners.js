import { isAnyOf } from "@reduxjs/toolkit";
import { syncRequested } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { i18n } from "../../locales/i18n";
import { isRetryableError } from "../../utils/errors";
import { formatCurrency } from "../../utils/format";
import { showErrorToast, showToast } from "../../utils/toast";
import { createExclusiveEffect } from "../effects";
import { sendMutation } from "../requests";
import { completionAnswered, completionStored, selectPendingCompletion } from "./driverSlice";

const RETRY_DELAY_MS = 10_000;

function sendCompletion({ type, id }) {
  return type === "ride"
    ? sendMutation(api.endpoints.completeRide, { rideId: id })
    : sendMutation(api.endpoints.completeDelivery, { deliveryId: id });
}

async function sendPendingCompletion({ dispatch, getState, condition, extra }) {
  const completion = selectPendingCompletion(getState());
  await extra.flushStorage();
  const { data: job, error } = await dispatch(sendCompletion(completion));
  if (error && isRetryableError(error)) {
    await condition(syncRequested.match, RETRY_DELAY_MS);
    return;
  }

  dispatch(completionAnswered(completion.id));
  if (error) {
    showErrorToast(error);
  } else if (completion.type === "ride" && job.finalFareLbp !== completion.cashDueLbp) {
    // The server fixed the fare at a drop-off whose response was lost.
    const amount = formatCurrency(job.finalFareLbp);
    showToast("info", i18n.t("driver:completion.fareDiffers", { amount }));
  }
}

async function sendCompletionUntilAnswered(listenerApi) {
  while (selectPendingCompletion(listenerApi.getState())) await sendPendingCompletion(listenerApi);
}

export function registerCompletionListeners(startListening) {
  startListening({
    matcher: isAnyOf(completionStored, syncRequested),
    effect: createExclusiveEffect(sendCompletionUntilAnswered),
  });
}
