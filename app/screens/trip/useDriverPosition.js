import { useSelector } from "react-redux";
import { selectDriverPosition } from "../../store/core/positionsSlice";

/** Re-renders its component on every fix, so only small leaf components call it. */
export function useDriverPosition(ride) {
  return useSelector((state) => selectDriverPosition(state, ride.id, ride.driverPosition));
}
