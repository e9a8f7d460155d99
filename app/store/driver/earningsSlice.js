import { createSlice } from "@reduxjs/toolkit";

const MAX_STORED_WEEKS = 6;

function getFirstDate(week) {
  return week.days[0].date;
}

/** The most recently loaded responses of getEarnings, for use without a connection. */
export const earningsSlice = createSlice({
  name: "earnings",
  initialState: { weeks: [] },
  reducers: {
    weekReceived(state, { payload: week }) {
      const otherWeeks = state.weeks.filter((other) => getFirstDate(other) !== getFirstDate(week));
      state.weeks = [week, ...otherWeeks].slice(0, MAX_STORED_WEEKS);
    },
  },
  selectors: {
    selectEarningsWeek: ({ weeks }, firstDate) =>
      weeks.find((week) => getFirstDate(week) === firstDate),
  },
});

export const { weekReceived } = earningsSlice.actions;
export const { selectEarningsWeek } = earningsSlice.selectors;
