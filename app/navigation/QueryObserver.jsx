import { useSelector } from "react-redux";
import {
  useGetActiveRideQuery,
  useGetConfigQuery,
  useGetCurrentApplicationQuery,
  useGetDriverStateQuery,
  useGetProfileQuery,
  useGetTodayEarningsQuery,
  useListActiveReservationsQuery,
  useListCashBalancesQuery,
  useListGiftsQuery,
  useListSavedPlacesQuery,
  useListTrustedContactsQuery,
} from "../api/generated/endpoints";
import { Role } from "../api/generated/enums";
import { PAGED_LISTS } from "../api/generated/pagedLists";
import { usePagedList } from "../hooks/usePagedList";
import { useRideHistory } from "../hooks/useRideHistory";
import { selectMayBeUnderReview } from "../store/application/applicationSlice";
import { selectHasRole } from "../store/core/sessionSlice";
import { selectMayHaveOpenTicket } from "../store/support/ticketsSlice";

// No refetch on reconnection, which saves mobile data. The Rewards screen refetches these lists.
const LOAD_ONCE = { refetchOnReconnect: false };

/** Subscribes to the queries that must be current on every screen, or available offline. */
export default function QueryObserver() {
  const driverOnly = { skip: !useSelector((state) => selectHasRole(state, Role.DRIVER)) };

  useGetProfileQuery();
  useGetConfigQuery();
  useGetDriverStateQuery(undefined, driverOnly);
  useGetTodayEarningsQuery(undefined, driverOnly);
  useListCashBalancesQuery(undefined, driverOnly);
  useGetActiveRideQuery();
  useListSavedPlacesQuery();
  useListTrustedContactsQuery();
  useRideHistory(Role.RIDER);
  useRideHistory(Role.DRIVER, driverOnly);
  // A cold start reloads the first page, and not every page that the member once scrolled to.
  usePagedList(PAGED_LISTS.listPointsEntries, {}, { ...LOAD_ONCE, refetchCachedPages: false });
  useListGiftsQuery(undefined, LOAD_ONCE);
  useListActiveReservationsQuery();
  useGetCurrentApplicationQuery(undefined, { skip: !useSelector(selectMayBeUnderReview) });
  usePagedList(PAGED_LISTS.listTickets, {}, { skip: !useSelector(selectMayHaveOpenTicket) });
  return null;
}
