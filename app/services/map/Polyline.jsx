import { Polyline as NativePolyline } from "react-native-maps";
import { convertToLatLng } from "./coordinates";

const DASH_PATTERN = [8, 8];

export default function Polyline({ coordinates, color, width, isDashed, zIndex }) {
  return (
    <NativePolyline
      coordinates={coordinates.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
      zIndex={zIndex}
    />
  );
}
