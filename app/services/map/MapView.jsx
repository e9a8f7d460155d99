import { Fragment, useEffect, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import NativeMapView, { PROVIDER_DEFAULT, PROVIDER_GOOGLE } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { calculateCamera } from "./camera";
import { buildGoogleMapStyle } from "./googleMapStyle";
import { isAppleMaps } from "./provider";

const CAMERA_ANIMATION_MS = 450;
// Within one frame, Android runs view commands before it applies props, and a new `mapPadding`
// cancels a camera animation. So the command waits until the padding has been applied.
const CAMERA_DELAY_MS = 50;
// A keyboard under a sheet can leave no room for a region.
const MIN_FRAME_HEIGHT = 40;

/** Apple Maps adds the safe area that it covers to its padding, which would shift the centre. */
function useMapPadding({ topInset, bottomInset, isFullScreen }) {
  const safeArea = useSafeAreaInsets();
  const { top, bottom } = isAppleMaps() && isFullScreen ? safeArea : { top: 0, bottom: 0 };
  return {
    top: Math.max(0, topInset - top),
    bottom: Math.max(0, bottomInset - bottom),
    left: 0,
    right: 0,
  };
}

/**
 * Fills its parent. The camera frames `region` between the insets whenever one of them changes,
 * unless `isFollowing` is false. `onPan` reports a gesture. Any movement of the camera begins
 * with `onMoveStart`, and ends with `onCenterChange`, which receives the resting centre, and
 * `onScaleChange`, which receives the degrees of longitude per point.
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
  onScaleChange,
  children,
}) {
  const mapRef = useRef(null);
  // Android restores a map that another screen has covered, with the camera that it had then.
  const [readyCount, setReadyCount] = useState(0);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const windowSize = useWindowDimensions();
  // Android crashes if a region is applied before the map's own layout. A camera needs no size.
  const [initialCamera] = useState(() => calculateCamera(region, windowSize));
  const isMotionReduced = useReducedMotion();
  const mapPadding = useMapPadding({ topInset, bottomInset, isFullScreen });
  const isReady = readyCount > 0;

  useEffect(() => {
    const frameHeight = height - topInset - bottomInset;
    if (!isReady || !isFollowing || frameHeight < MIN_FRAME_HEIGHT) return undefined;
    const camera = calculateCamera(region, { width, height, frameHeight });
    const timer = setTimeout(() => {
      // `animateCamera` replaces a duration of 0 with its default.
      if (isMotionReduced) mapRef.current?.setCamera(camera);
      else mapRef.current?.animateCamera(camera, { duration: CAMERA_ANIMATION_MS });
    }, CAMERA_DELAY_MS);
    return () => clearTimeout(timer);
  }, [
    isReady,
    readyCount,
    isFollowing,
    isMotionReduced,
    region,
    width,
    height,
    topInset,
    bottomInset,
  ]);

  function handleMoveStart(_region, { isGesture }) {
    // A pinch or a double tap does not call `onPanDrag`.
    if (isGesture) onPan?.();
    onMoveStart?.();
  }

  function handleMoveEnd({ latitude, longitude, longitudeDelta }) {
    onCenterChange?.({ lat: latitude, lng: longitude });
    if (width > 0) onScaleChange?.(longitudeDelta / width);
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={isAppleMaps() ? PROVIDER_DEFAULT : PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      // Android throws when padding is set before the map is ready.
      mapPadding={isReady ? mapPadding : undefined}
      customMapStyle={buildGoogleMapStyle(theme.colors)}
      userInterfaceStyle={theme.isDark ? "dark" : "light"}
      loadingBackgroundColor={theme.colors.mapLand}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      onMapReady={() => setReadyCount((count) => count + 1)}
      onPanDrag={onPan}
      // Until it is ready, iOS reports the start of a movement but not its end.
      onRegionChangeStart={isReady ? handleMoveStart : undefined}
      onRegionChangeComplete={handleMoveEnd}
    >
      {/* A restored map draws each line with its first coordinates, so the lines are replaced. */}
      {isReady && <Fragment key={readyCount}>{children}</Fragment>}
    </NativeMapView>
  );
}
