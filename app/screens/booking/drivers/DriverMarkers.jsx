import { useContext } from "react";
import { MapScaleContext } from "../../../components/map/MapCanvas";
import VehicleMarker from "../../../components/map/VehicleMarker";
import { getFirstName, truncateText } from "../../../utils/text";
import { chooseLabelSides } from "./labelPlacement";

// Each marker is a native view, so this limits the rendering cost on a low-end phone.
const MAX_MARKER_COUNT = 8;
const MAX_NAME_LENGTH = 12;
// On a narrow phone, a longer label does not fit between a tuk-tuk and the screen's edge.
const NARROW_FRAME = { width: 375, maxNameLength: 9 };

/** With `hasNames`, each marker that has room beside the others and `pickup` is labelled. */
export default function DriverMarkers({ drivers = [], pickup, hasNames }) {
  const mapScale = useContext(MapScaleContext);
  const maxNameLength =
    mapScale.frame.width <= NARROW_FRAME.width ? NARROW_FRAME.maxNameLength : MAX_NAME_LENGTH;
  const vehicles = drivers.slice(0, MAX_MARKER_COUNT).map((driver) => ({
    ...driver,
    label: truncateText(getFirstName(driver.name), maxNameLength),
  }));
  const labelSides =
    hasNames && !mapScale.isCompact ? chooseLabelSides(vehicles, pickup, mapScale) : [];
  return vehicles.map((vehicle, index) => (
    <VehicleMarker
      key={vehicle.id}
      position={vehicle}
      color={vehicle.vehicleColour}
      label={labelSides[index] && vehicle.label}
      labelSide={labelSides[index]}
    />
  ));
}
