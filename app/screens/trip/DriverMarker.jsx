import VehicleMarker from "../../components/map/VehicleMarker";
import { useDriverPosition } from "./useDriverPosition";

export default function DriverMarker({ ride }) {
  const position = useDriverPosition(ride);
  return position && <VehicleMarker position={position} color={ride.driver.vehicleColour} />;
}
