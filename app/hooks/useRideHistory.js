import { Role } from "../api/generated/enums";
import { PAGED_LISTS } from "../api/generated/pagedLists";
import { usePagedList } from "./usePagedList";

/** The rider's list omits the default `role`, so that every screen shares one cache entry. */
export function useRideHistory(role, options) {
  return usePagedList(PAGED_LISTS.listRides, role === Role.DRIVER ? { role } : {}, options);
}
