import { PixelRatio, Platform } from "react-native";
import { Polyline as NativePolyline } from "react-native-maps";
import { convertToLatLng } from "./coordinates";
import { isAppleMaps } from "./provider";
import { useDrawnCoordinates } from "./useDrawnCoordinates";

const DASH_POINTS = 5;
const DASH_METERS = 40;

/** Android measures dashes in pixels, Apple Maps in points, and Google Maps on iOS in metres. */
function getDashLength() {
  if (Platform.OS === "android") return PixelRatio.getPixelSizeForLayoutSize(DASH_POINTS);
  return isAppleMaps() ? DASH_POINTS : DASH_METERS;
}

export default function Polyline({ coordinates, color, width, isDashed, isAnimated, zIndex }) {
  const drawnCoordinates = useDrawnCoordinates(coordinates, isAnimated);
  return (
    <NativePolyline
      coordinates={drawnCoordinates.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap={isDashed ? "butt" : "round"}
      lineDashPattern={isDashed ? [getDashLength(), getDashLength()] : undefined}
      zIndex={zIndex}
    />
  );
}
