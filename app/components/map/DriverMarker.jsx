import { useDriverPosition } from "../../hooks/useDriverPosition";
import VehicleMarker from "./VehicleMarker";

export default function DriverMarker({ job }) {
  const position = useDriverPosition(job);
  return position && <VehicleMarker position={position} color={job.driver.vehicleColour} />;
}
