import { Fragment, useEffect, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import NativeMapView from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const CAMERA_ANIMATION_MS = 450;
// Google Maps throws when the insets leave no room for a region, as a keyboard under a sheet does.
const MIN_FRAME_HEIGHT = 40;

function buildGoogleMapStyle(colors) {
  return [
    { elementType: "geometry", stylers: [{ color: colors.mapLand }] },
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { elementType: "labels.text.fill", stylers: [{ color: colors.textSecondary }] },
    { featureType: "poi.park", elementType: "geometry", stylers: [{ color: colors.mapPark }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: colors.mapStreet }] },
    {
      featureType: "road.highway",
      elementType: "geometry",
      stylers: [{ color: colors.mapMainRoad }],
    },
    { featureType: "water", elementType: "geometry", stylers: [{ color: colors.mapWater }] },
  ];
}

/** Apple Maps adds the safe area that it covers to its padding, which would shift the centre. */
function useMapPadding({ topInset, bottomInset, isFullScreen }) {
  const safeArea = useSafeAreaInsets();
  const { top, bottom } = Platform.OS === "ios" && isFullScreen ? safeArea : { top: 0, bottom: 0 };
  return {
    top: Math.max(0, topInset - top),
    bottom: Math.max(0, bottomInset - bottom),
    left: 0,
    right: 0,
  };
}

/**
 * Fills its parent. The camera frames `region` between the insets whenever one of them changes,
 * unless `isFollowing` is false. `onPan` reports a drag. Any movement of the camera begins with
 * `onMoveStart`, and ends with `onCenterChange`, which receives the resting centre.
 */
export default function MapView({
  theme,
  region,
  topInset,
  bottomInset,
  isFullScreen,
  isFollowing,
  isInteractive,
  onPan,
  onMoveStart,
  onCenterChange,
  children,
}) {
  const mapRef = useRef(null);
  // Android restores a map that another screen has covered, with the camera that it had then.
  const [readyCount, setReadyCount] = useState(0);
  const [height, setHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const mapPadding = useMapPadding({ topInset, bottomInset, isFullScreen });
  const isReady = readyCount > 0;
  const canFrame = isReady && height - topInset - bottomInset >= MIN_FRAME_HEIGHT;

  useEffect(() => {
    if (canFrame && isFollowing) {
      mapRef.current.animateToRegion(region, isMotionReduced ? 0 : CAMERA_ANIMATION_MS);
    }
  }, [canFrame, isFollowing, isMotionReduced, region, topInset, bottomInset, readyCount]);

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      // Android throws when padding is set before the map is ready.
      mapPadding={isReady ? mapPadding : undefined}
      customMapStyle={buildGoogleMapStyle(theme.colors)}
      userInterfaceStyle={theme.isDark ? "dark" : "light"}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onMapReady={() => setReadyCount((count) => count + 1)}
      onPanDrag={onPan}
      // Until it is ready, iOS reports the start of a movement but not its end.
      onRegionChangeStart={isReady ? onMoveStart : undefined}
      onRegionChangeComplete={({ latitude, longitude }) =>
        onCenterChange?.({ lat: latitude, lng: longitude })
      }
    >
      {/* A restored map draws each line with its first coordinates, so the lines are replaced. */}
      {isReady && <Fragment key={readyCount}>{children}</Fragment>}
    </NativeMapView>
  );
}
