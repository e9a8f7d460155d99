import { createSelector } from "@reduxjs/toolkit";
import { api } from "../../api/generated/endpoints";
import { getGoodsAmount, isZeroAmount } from "../../utils/money";
import { selectPendingCompletion, selectUnsentReminders } from "../driver/driverSlice";
import { selectAssignedJob } from "../driver/selectors";

/** The `{ store, amountLbp, amountUsdCents }` of held cash that the server does not know of yet. */
export const selectUnreportedCash = createSelector(
  [
    selectUnsentReminders,
    selectPendingCompletion,
    selectAssignedJob,
    api.endpoints.listCashBalances.select(),
  ],
  (reminders, completion, job, { data: balances }) => {
    if (reminders) return reminders.cash.map((reminder) => ({ ...reminder, amountUsdCents: 0 }));
    if (!job || job.id !== completion?.id) return [];
    const goods = getGoodsAmount(job);
    const isListed = balances?.items.some(({ orders }) => orders.some(({ id }) => id === job.id));
    return isListed || isZeroAmount(goods) ? [] : [{ store: job.store, ...goods }];
  },
);
