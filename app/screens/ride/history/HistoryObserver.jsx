import { useSelector } from "react-redux";
import { useRideHistory } from "../../../hooks/useRideHistory";
import { selectHasRole } from "../../../store/core/sessionSlice";

/** Keeps the ride history cached for offline use. */
export default function HistoryObserver() {
  const isDriver = useSelector((state) => selectHasRole(state, "driver"));
  useRideHistory("rider");
  useRideHistory("driver", { skip: !isDriver });
  return null;
}
