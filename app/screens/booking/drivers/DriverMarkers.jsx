import VehicleMarker from "../../../components/map/VehicleMarker";

// Each marker is a native view, so `maxCount` limits the rendering cost on a low-end phone.
const MAX_MARKER_COUNT = 8;

export default function DriverMarkers({ drivers = [], maxCount = MAX_MARKER_COUNT }) {
  return drivers
    .slice(0, maxCount)
    .map((driver) => (
      <VehicleMarker key={driver.id} position={driver} color={driver.vehicleColour} />
    ));
}
