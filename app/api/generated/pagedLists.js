// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const PAGED_LISTS = {
  listDailyTotals: { url: "/cash-days", tag: "cash" },
  listFinishedDeliveries: { url: "/deliveries/finished", tag: "deliveries" },
  listReservations: { url: "/reservations", tag: "gifts" },
  listPointsEntries: { url: "/points/entries", tag: "points" },
  listRides: { url: "/rides", tag: "rides" },
  listTickets: { url: "/tickets", tag: "support" },
};
