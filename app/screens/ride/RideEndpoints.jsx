import TripEndpoints from "../../components/trip/TripEndpoints";
import { getLocalizedText } from "../../utils/format";

/** @import { RideSummary } from "../../api/generated/types" */
/** @import { Ride } from "../../utils/rides" */

/** @param {{ ride: Ride | RideSummary }} props */
export default function RideEndpoints({ ride }) {
  return (
    <TripEndpoints
      startName={getLocalizedText(ride.pickupName)}
      endName={getLocalizedText(ride.destinationName)}
    />
  );
}
