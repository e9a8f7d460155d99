import { useDriverPosition } from "../../hooks/useDriverPosition";
import VehicleMarker from "./VehicleMarker";

// Above PinMarker, which would otherwise be drawn across a tuk-tuk that has arrived.
const Z_INDEX = 5;

export default function DriverMarker({ job, ...markerProps }) {
  const position = useDriverPosition(job);
  if (!position) return null;
  return (
    <VehicleMarker
      position={position}
      color={job.driver.vehicleColour}
      zIndex={Z_INDEX}
      {...markerProps}
    />
  );
}
