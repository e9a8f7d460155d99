import { useListCashBalancesQuery } from "../api/generated/endpoints";

/** Loads the unsettled `cash` and `packages` that the user is owed as a store or owes as a driver. */
export function useBalances(role, options) {
  const query = useListCashBalancesQuery(undefined, options);
  const { items = [], packages = [] } = query.currentData ?? {};
  const hasRole = ({ viewerRole }) => viewerRole === role;
  return { query, cash: items.filter(hasRole), packages: packages.filter(hasRole) };
}
