import { useServices } from "../../hooks/useServices";
import Pin from "./Pin";

export default function PinMarker({ coordinate, kind }) {
  const { Marker } = useServices().map;
  return (
    <Marker coordinate={coordinate} appearanceKey={kind} zIndex={3}>
      <Pin kind={kind} />
    </Marker>
  );
}
