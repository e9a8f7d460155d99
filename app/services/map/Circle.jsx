import { Circle as NativeCircle } from "react-native-maps";
import { convertToLatLng } from "./coordinates";

export default function Circle({ center, radiusMeters, fillColor, strokeColor }) {
  return (
    <NativeCircle
      center={convertToLatLng(center)}
      radius={radiusMeters}
      fillColor={fillColor}
      strokeColor={strokeColor}
      strokeWidth={1}
    />
  );
}
