import { useSelector } from "react-redux";
import { useFallbackPolling } from "../../hooks/useFallbackPolling";
import { selectActiveOrders } from "../../store/deliveries/selectors";
import { isCourierReturning } from "../../utils/deliveries";

// Three times a ride's 5 s interval, because each response includes every open order's route.
const POLLING_INTERVAL_MS = 15_000;

/**
 * Returns the polling interval of the order queries. It is 0 while the socket is connected, unless
 * a courier is returning a package, whose position no event carries.
 */
export function useOrderPolling() {
  const hasReturningCourier = useSelector((state) =>
    selectActiveOrders(state).some(isCourierReturning),
  );
  return useFallbackPolling(POLLING_INTERVAL_MS, hasReturningCourier);
}
