import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import NativeMapView from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { COLORS } from "../../constants/theme";

const CAMERA_ANIMATION_MS = 450;

const GOOGLE_MAP_STYLE = [
  { elementType: "geometry", stylers: [{ color: COLORS.mapLand }] },
  { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { elementType: "labels.text.fill", stylers: [{ color: COLORS.textSecondary }] },
  { featureType: "poi.park", elementType: "geometry", stylers: [{ color: COLORS.mapPark }] },
  { featureType: "road", elementType: "geometry", stylers: [{ color: COLORS.surface }] },
  { featureType: "road.highway", elementType: "geometry", stylers: [{ color: COLORS.mapHighway }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: COLORS.mapWater }] },
];

/**
 * Fills its parent. The camera frames `region` between the insets whenever one of them changes,
 * unless `isFollowing` is false. `onPan` reports a drag. Any movement of the camera begins with
 * `onMoveStart`, and ends with `onCenterChange`, which receives the resting centre.
 */
export default function MapView({
  region,
  topInset,
  bottomInset,
  isFollowing,
  isInteractive,
  onPan,
  onMoveStart,
  onCenterChange,
  children,
}) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isReady && isFollowing) {
      mapRef.current.animateToRegion(region, isMotionReduced ? 0 : CAMERA_ANIMATION_MS);
    }
  }, [isReady, isFollowing, isMotionReduced, region, topInset, bottomInset]);

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      // Android throws when padding is set before the map is ready.
      mapPadding={isReady ? { top: topInset, bottom: bottomInset, left: 0, right: 0 } : undefined}
      customMapStyle={GOOGLE_MAP_STYLE}
      userInterfaceStyle="light"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPanDrag={onPan}
      // Until it is ready, iOS reports the start of a movement but not its end.
      onRegionChangeStart={isReady ? onMoveStart : undefined}
      onRegionChangeComplete={({ latitude, longitude }) =>
        onCenterChange?.({ lat: latitude, lng: longitude })
      }
    >
      {children}
    </NativeMapView>
  );
}
