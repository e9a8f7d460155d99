import { useDriverPosition } from "../../hooks/useDriverPosition";
import VehicleMarker from "./VehicleMarker";

export default function DriverMarker({ job, ...markerProps }) {
  const position = useDriverPosition(job);
  if (!position) return null;
  return (
    <VehicleMarker
      position={position}
      color={job.driver.vehicleColour}
      isAbovePins
      {...markerProps}
    />
  );
}
