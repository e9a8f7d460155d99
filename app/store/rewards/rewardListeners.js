import { api } from "../../api/generated/endpoints";
import { PAGED_LISTS } from "../../api/generated/pagedLists";
import { selectUser } from "../core/sessionSlice";
import { refetchQuery } from "../requests";
import { selectActiveReservations } from "./reservationsSlice";

function hasBalanceChanged(_action, state, previousState) {
  const [user, previousUser] = [selectUser(state), selectUser(previousState)];
  return Boolean(user && previousUser) && user.pointsBalance !== previousUser.pointsBalance;
}

/** A stored reservation that the list omits has ended, or is newer than the list. */
function refetchUnlistedReservations({ payload }, { dispatch, getState }) {
  for (const { id: reservationId } of selectActiveReservations(getState())) {
    if (payload.items.some(({ id }) => id === reservationId)) continue;
    dispatch(refetchQuery(api.endpoints.getReservation, { reservationId }));
  }
}

export function registerRewardListeners(startListening) {
  startListening({
    predicate: hasBalanceChanged,
    effect: (_action, { dispatch }) =>
      dispatch(api.util.invalidateTags([PAGED_LISTS.listPointsEntries.tag])),
  });

  startListening({
    matcher: api.endpoints.listActiveReservations.matchFulfilled,
    effect: refetchUnlistedReservations,
  });
}
