import { useSelector } from "react-redux";
import { selectDriverPosition } from "../store/core/positionsSlice";

/** `job` is a ride or a delivery. Every fix re-renders the caller, which should be a small leaf. */
export function useDriverPosition(job) {
  return useSelector((state) => selectDriverPosition(state, job.id, job.driverPosition));
}
