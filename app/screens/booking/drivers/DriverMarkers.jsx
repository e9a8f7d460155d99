import VehicleMarker from "../../../components/map/VehicleMarker";
import { getFirstName, truncateText } from "../../../utils/text";

// Each marker is a native view, so this limits the rendering cost on a low-end phone.
const MAX_MARKER_COUNT = 8;
const MAX_NAME_LENGTH = 12;

export default function DriverMarkers({ drivers = [], hasNames }) {
  return drivers
    .slice(0, MAX_MARKER_COUNT)
    .map((driver) => (
      <VehicleMarker
        key={driver.id}
        position={driver}
        color={driver.vehicleColour}
        label={hasNames ? truncateText(getFirstName(driver.name), MAX_NAME_LENGTH) : undefined}
      />
    ));
}
