import { useListActiveReservationsQuery, useListGiftsQuery } from "../../api/generated/endpoints";
import { PAGED_LISTS } from "../../api/generated/pagedLists";
import { usePagedList } from "../../hooks/usePagedList";

// Saves mobile data: RewardsScreen refetches both lists, and a new balance refetches the ledger.
const LOAD_ONCE = { refetchOnReconnect: false };

/** Keeps the ledger, the catalogue and the active reservations available offline. */
export default function RewardsObserver() {
  // A cold start reloads the first page, and not every page that the member once scrolled to.
  usePagedList(PAGED_LISTS.listPointsEntries, {}, { ...LOAD_ONCE, refetchCachedPages: false });
  useListGiftsQuery(undefined, LOAD_ONCE);
  useListActiveReservationsQuery();
  return null;
}
