import PinMarker from "../../components/map/PinMarker";
import RouteLine from "../../components/map/RouteLine";
import { getRideEndpoints } from "../../utils/rides";

/** The ride's pins and legs. The trip is dashed until the rider is on board. */
export default function RideRoute({ ride }) {
  const { pickup, destination } = getRideEndpoints(ride);
  const isBeforePickup = ["accepted", "arriving"].includes(ride.state);
  return (
    <>
      <RouteLine coordinates={ride.route} isUpcoming={isBeforePickup} />
      {ride.state === "accepted" && <RouteLine coordinates={ride.approach.route} />}
      <PinMarker coordinate={pickup} kind="pickup" />
      <PinMarker coordinate={destination} kind="destination" />
    </>
  );
}
