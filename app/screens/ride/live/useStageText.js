import { useSelector } from "react-redux";
import { getStageText, selectUnconfirmedArrivalMeters } from "../../../store/rides/stageText";

/** Returns getStageText's result for the driver's live position, or null if `ride` is null. */
export function useStageText(ride) {
  const meters = useSelector((state) => selectUnconfirmedArrivalMeters(state, ride));
  return ride && getStageText(ride, meters);
}
