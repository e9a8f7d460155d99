// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const PAGED_LISTS = {
  listReservations: { url: "/reservations", tag: "gifts" },
  listPointsEntries: { url: "/points/entries", tag: "points" },
};
