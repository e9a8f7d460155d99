/** redux-persist migrations, by storage key and then by the version that they produce. */
export const MIGRATIONS = {
  deliveries: {
    2: ({ unhandledEndingIds, ...state }) => ({ ...state, failedOrderIds: unhandledEndingIds }),
  },
};
