import { memo, useContext, useState } from "react";
import { View } from "react-native";
import { G, Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import Artwork from "../art/Artwork";
import TukTukShape from "../art/TukTukShape";
import LabelledMarker from "./LabelledMarker";
import { MapScaleContext } from "./MapCanvas";

// Within about 12° of north or south, GPS noise would mirror the tuk-tuk with every fix.
const MIN_EASTWARD_COMPONENT = 0.2;

/** Returns the previous result while `heading` is unknown, or nearly north or south. */
function useIsFacingWest(heading) {
  const [isFacingWest, setIsFacingWest] = useState(false);
  const eastwardComponent = Math.sin(((heading ?? 0) * Math.PI) / 180);
  const isHeadingWest = eastwardComponent < 0;
  if (Math.abs(eastwardComponent) >= MIN_EASTWARD_COMPONENT && isHeadingWest !== isFacingWest) {
    setIsFacingWest(isHeadingWest);
  }
  return isFacingWest;
}

const Vehicle = memo(function Vehicle({ color, isFacingWest, isCompact }) {
  return (
    <View testID="vehicle-marker">
      <Artwork viewWidth={320} viewHeight={220} width={isCompact ? 36 : 54}>
        <G transform={isFacingWest ? "translate(320 0) scale(-1 1)" : "scale(1)"}>
          {/* Fills the open cabin, so that streets and their names do not show through it. */}
          <Path d="M70 40h170l22 80-12 55H70z" fill={ART_COLORS.paleGlass} />
          <TukTukShape color={color} />
        </G>
      </Artwork>
    </View>
  );
});

/**
 * A tuk-tuk that animates to each new `position`, a `{ lat, lng, heading }`. `isAbovePins` keeps a
 * PinMarker from being drawn across a tuk-tuk that has arrived.
 */
export default function VehicleMarker({ position, color, isAbovePins, ...markerProps }) {
  const isFacingWest = useIsFacingWest(position.heading);
  const { isCompact } = useContext(MapScaleContext);
  return (
    <LabelledMarker
      coordinate={position}
      appearanceKey={`${color}:${isFacingWest}:${isCompact}`}
      zIndex={isAbovePins ? 5 : 2}
      {...markerProps}
    >
      <Vehicle color={color} isFacingWest={isFacingWest} isCompact={isCompact} />
    </LabelledMarker>
  );
}
