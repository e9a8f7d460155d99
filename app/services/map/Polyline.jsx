import { PixelRatio, Platform } from "react-native";
import { Polyline as NativePolyline } from "react-native-maps";
import { convertToLatLng } from "./coordinates";
import { useDrawnCoordinates } from "./useDrawnCoordinates";

// Android takes the pattern in pixels, and iOS in points.
const DASH_LENGTH = Platform.OS === "android" ? PixelRatio.getPixelSizeForLayoutSize(8) : 8;
const DASH_PATTERN = [DASH_LENGTH, DASH_LENGTH];

export default function Polyline({ coordinates, color, width, isDashed, isAnimated, zIndex }) {
  const drawnCoordinates = useDrawnCoordinates(coordinates, isAnimated);
  return (
    <NativePolyline
      coordinates={drawnCoordinates.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap={isDashed ? "butt" : "round"}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
      zIndex={zIndex}
    />
  );
}
