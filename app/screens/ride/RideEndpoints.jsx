import TripEndpoints from "../../components/trip/TripEndpoints";
import { getLocalizedText } from "../../utils/format";

export default function RideEndpoints({ ride }) {
  return (
    <TripEndpoints
      startName={getLocalizedText(ride.pickupName)}
      endName={getLocalizedText(ride.destinationName)}
    />
  );
}
