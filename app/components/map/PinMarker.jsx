import { useContext } from "react";
import EndpointSymbol from "../trip/EndpointSymbol";
import LabelledMarker from "./LabelledMarker";
import { MapScaleContext } from "./MapCanvas";

const SYMBOL_KINDS = { pickup: "start", store: "start", destination: "end", customer: "end" };
// In points, from west to east. Between ends that are nearer, the route is almost vertical, and
// runs under a label above the southern end.
const MAX_ALIGNED_DISTANCE = 50;

function chooseLabelSide({ lat, lng }, otherEnd, degreesPerPoint) {
  const isAligned = Math.abs(lng - otherEnd.lng) / degreesPerPoint < MAX_ALIGNED_DISTANCE;
  if (!isAligned || lat >= otherEnd.lat) return "above";
  return lng < otherEnd.lng ? "left" : "right";
}

/**
 * One end of a trip. `kind` is a key of SYMBOL_KINDS. `label` keeps clear of the route to the
 * optional coordinate `otherEnd`. A compact map omits it, unless `isLabelRequired`.
 */
export default function PinMarker({
  coordinate,
  kind,
  label,
  isLabelRequired,
  otherEnd = coordinate,
  onPress,
}) {
  const { degreesPerPoint, isCompact } = useContext(MapScaleContext);
  return (
    <LabelledMarker
      coordinate={coordinate}
      label={isCompact && !isLabelRequired ? undefined : label}
      labelSide={chooseLabelSide(coordinate, otherEnd, degreesPerPoint)}
      appearanceKey={kind}
      zIndex={4}
      onPress={onPress}
    >
      <EndpointSymbol kind={SYMBOL_KINDS[kind]} />
    </LabelledMarker>
  );
}
