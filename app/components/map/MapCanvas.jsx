import { createContext, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import { DEFAULT_MAP_CENTER } from "../../constants/map";
import { SPACING } from "../../constants/theme";
import { useLayoutHeight } from "../../hooks/useLayoutHeight";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";
import { selectDriverPosition } from "../../store/core/positionsSlice";
import { calculateDistanceMeters } from "../../utils/distance";
import { calculateRegion, isCompactFrame } from "../../utils/geometry";
import IconButton from "../buttons/IconButton";

// Less than the margin of the smallest region, so a driver stays in view between two reframings.
const REFRAME_DISTANCE_METERS = 50;
// A street-level scale, until the map reports its own.
const INITIAL_DEGREES_PER_POINT = 0.00003;
const INFINITE_FRAME = { width: Infinity, height: Infinity };

/**
 * Gives a map's children `degreesPerPoint`, its resting scale in longitude, `isCompact`, and
 * `frame`, its size in points between the insets. After a pan, `frame` is infinite.
 */
export const MapScaleContext = createContext(null);

function arePositionsNear(previousPositions, positions) {
  return (
    previousPositions.length === positions.length &&
    positions.every(
      (position, index) =>
        calculateDistanceMeters(previousPositions[index], position) < REFRAME_DISTANCE_METERS,
    )
  );
}

/** Returns the positions of the drivers of `jobs`, updated every REFRAME_DISTANCE_METERS. */
function useFramedDriverPositions(jobs) {
  return useSelector(
    (state) =>
      jobs
        .filter((job) => job.driver)
        .map((job) => selectDriverPosition(state, job.id, job.driverPosition))
        .filter(Boolean),
    arePositionsNear,
  );
}

/**
 * A map that fills its parent. Between the insets, the camera frames the `focus` coordinates and
 * the moving drivers of `followedJobs` until the user pans, and then a button brings it back.
 * `centerOverlay` stays on the framed centre.
 */
export default function MapCanvas({
  focus = [],
  followedJobs = [],
  topInset = 0,
  bottomInset = 0,
  isInteractive = true,
  isFullScreen,
  centerOverlay,
  onMoveStart,
  onCenterChange,
  children,
}) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { MapView } = useServices().map;
  const [isFollowing, setIsFollowing] = useState(true);
  const [degreesPerPoint, setDegreesPerPoint] = useState(INITIAL_DEGREES_PER_POINT);
  const driverPositions = useFramedDriverPositions(followedJobs);
  const { width, height: windowHeight } = useWindowDimensions();
  const [mapHeight, measureMap] = useLayoutHeight(windowHeight);
  const frameHeight = Math.max(0, mapHeight - topInset - bottomInset);

  const coordinates = [...focus.filter(Boolean), ...driverPositions];
  const { latitude, longitude, latitudeDelta, longitudeDelta } = calculateRegion(
    coordinates.length > 0 ? coordinates : [DEFAULT_MAP_CENTER],
    { width, height: frameHeight },
  );
  const region = useMemo(
    () => ({ latitude, longitude, latitudeDelta, longitudeDelta }),
    [latitude, longitude, latitudeDelta, longitudeDelta],
  );

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.mapLand }]}
      onLayout={measureMap}
    >
      <MapView
        theme={theme}
        region={region}
        topInset={topInset}
        bottomInset={bottomInset}
        isFullScreen={isFullScreen}
        isFollowing={isFollowing}
        isInteractive={isInteractive}
        onPan={isInteractive ? () => setIsFollowing(false) : undefined}
        onMoveStart={onMoveStart}
        onCenterChange={onCenterChange}
        onScaleChange={setDegreesPerPoint}
      >
        <MapScaleContext
          value={{
            degreesPerPoint,
            isCompact: isCompactFrame(frameHeight),
            frame: isFollowing ? { width, height: frameHeight } : INFINITE_FRAME,
          }}
        >
          {children}
        </MapScaleContext>
      </MapView>
      <View
        style={[StyleSheet.absoluteFill, styles.overlay, { top: topInset, bottom: bottomInset }]}
      >
        <View style={styles.centerOverlay}>{centerOverlay}</View>
        {!isFollowing && (
          <IconButton
            icon="locate"
            label={t("actions.recenter")}
            variant="floating"
            onPress={() => setIsFollowing(true)}
            style={styles.recenterButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
  centerOverlay: { pointerEvents: "none" },
  recenterButton: { position: "absolute", end: SPACING.gutter, bottom: SPACING.large },
});
