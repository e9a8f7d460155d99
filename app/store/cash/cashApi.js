import { api } from "../../api/generated/endpoints";
import {
  remindersSent,
  returnNoticeClosed,
  selectPendingCompletion,
  selectUndeliveredOrder,
  selectUnsentReminders,
} from "../driver/driverSlice";
import { dispatchResponse, sendMutation } from "../requests";

export function receiveDebtUpdate({ deliveryIds }) {
  return (dispatch, getState) => {
    dispatch(api.util.invalidateTags(["cash", "deliveries"]));
    const isNoticeOutdated = deliveryIds.includes(selectUndeliveredOrder(getState())?.id);
    if (isNoticeOutdated) dispatch(returnNoticeClosed());
  };
}

function receiveBalances(balances) {
  return api.util.updateQueryData("listCashBalances", undefined, () => balances);
}

/** Sends the reminders that release 1.1.0 stored. After a failure, the next sync sends them. */
export async function sendStoredReminders({ dispatch, getState }) {
  const reminders = selectUnsentReminders(getState());
  // A reminder's amount includes a stored completion, so the server must have that first.
  if (!reminders || selectPendingCompletion(getState())) return;
  const cash = reminders.cash.map(({ store, amountLbp }) => ({ storeId: store.id, amountLbp }));
  const body = { cash, packageIds: reminders.packageIds };
  const { error } = await dispatch(sendMutation(api.endpoints.importDebtReminders, { body }));
  if (!error) dispatch(remindersSent());
}

const COURIER_COMMAND = { onQueryStarted: dispatchResponse(receiveBalances) };
const STORE_COMMAND = { ...COURIER_COMMAND, invalidatesTags: ["cash", "deliveries"] };

export const CASH_ENDPOINTS = {
  reportCashHandover: COURIER_COMMAND,
  reportPackageHandover: COURIER_COMMAND,
  importDebtReminders: COURIER_COMMAND,
  confirmCashReceipt: STORE_COMMAND,
  confirmPackageReceipt: STORE_COMMAND,
};
