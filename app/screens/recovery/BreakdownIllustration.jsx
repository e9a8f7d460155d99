import { Circle, G, Path } from "react-native-svg";
import ArchFrame from "../../components/art/ArchFrame";
import Landscape from "../../components/art/Landscape";
import TukTukShape from "../../components/art/TukTukShape";
import { ART_COLORS } from "../../constants/theme";

/** A steaming tuk-tuk behind a warning triangle. */
export default function BreakdownIllustration({ width }) {
  return (
    <ArchFrame width={width}>
      <Landscape />
      <G transform="translate(116 152) scale(.66)">
        <TukTukShape />
      </G>
      <G fill={ART_COLORS.white}>
        <Circle cx="122" cy="214" r="7" />
        <Circle cx="112" cy="188" r="11" />
        <Circle cx="96" cy="150" r="18" />
        <Circle cx="120" cy="136" r="24" />
        <Circle cx="92" cy="122" r="20" />
      </G>
      <Path d="M52 288l8-14m28 14l-8-14" stroke={ART_COLORS.charcoal} strokeWidth="5" />
      <Path
        d="M70 208l36 62H34z"
        fill={ART_COLORS.white}
        stroke={ART_COLORS.roof}
        strokeWidth="9"
        strokeLinejoin="round"
      />
      <Path d="M70 232v14" stroke={ART_COLORS.charcoal} strokeWidth="6" strokeLinecap="round" />
      <Circle cx="70" cy="257" r="3.5" fill={ART_COLORS.charcoal} />
    </ArchFrame>
  );
}
