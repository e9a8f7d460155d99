import { G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import StatusMark from "./StatusMark";
import TukTukShape from "./TukTukShape";

/** A tuk-tuk that has stopped at a road barrier. */
export default function BarrierIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <G transform="translate(12 169) scale(.58)">
        <TukTukShape />
      </G>
      <Path d="M228 288v-76m76 76v-76m-38 0v-50" stroke={ART_COLORS.charcoal} strokeWidth="8" />
      <Rect x="208" y="208" width="116" height="34" rx="5" fill={ART_COLORS.white} />
      <Path
        d="M230 208h18l-16 34h-18zm36 0h18l-16 34h-18zm36 0h18l-16 34h-18z"
        fill={ART_COLORS.roof}
      />
      <StatusMark kind="minus" transform="translate(266 146)" />
    </ArchFrame>
  );
}
