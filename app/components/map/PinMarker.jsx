import EndpointSymbol from "../trip/EndpointSymbol";
import LabelledMarker from "./LabelledMarker";

const SYMBOL_KINDS = { pickup: "start", store: "start", destination: "end", customer: "end" };

/** One end of a trip. `kind` is a key of SYMBOL_KINDS. */
export default function PinMarker({ coordinate, kind, label, onPress }) {
  return (
    <LabelledMarker
      coordinate={coordinate}
      label={label}
      appearanceKey={kind}
      zIndex={4}
      onPress={onPress}
    >
      <EndpointSymbol kind={SYMBOL_KINDS[kind]} />
    </LabelledMarker>
  );
}
