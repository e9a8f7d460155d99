import { Circle, G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import TukTukShape from "./TukTukShape";

/** A tuk-tuk in front of a U-turn sign. */
export default function UTurnIllustration({ vehicleColor }) {
  return (
    <ArchFrame>
      <Landscape />
      <Rect x="256" y="170" width="8" height="120" fill={ART_COLORS.charcoal} />
      <Circle
        cx="260"
        cy="140"
        r="46"
        fill={ART_COLORS.roof}
        stroke={ART_COLORS.white}
        strokeWidth="6"
      />
      <Path
        d="M278 164v-32a16 16 0 0 0-32 0v26m-13-12l13 14 13-14"
        fill="none"
        stroke={ART_COLORS.white}
        strokeWidth="8"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G transform="translate(22 153) scale(.66)">
        <TukTukShape color={vehicleColor} />
      </G>
    </ArchFrame>
  );
}
