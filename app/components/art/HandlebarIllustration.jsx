import { Circle, G, Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";

/** The open road, seen over a tuk-tuk's handlebar. */
export default function HandlebarIllustration() {
  return (
    <ArchFrame>
      <Circle cx="190" cy="84" r="28" fill={ART_COLORS.sun} />
      <Landscape />
      <Path d="M60 290l112-114h14l104 114z" fill={ART_COLORS.wall} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M112 228l-22-52M238 228l22-52" stroke={ART_COLORS.charcoal} strokeWidth="6" />
        <Path d="M60 226h46l40 22h58l40-22h46" stroke={ART_COLORS.charcoal} strokeWidth="13" />
        <Path d="M52 226h36M262 226h36" stroke={ART_COLORS.leather} strokeWidth="22" />
      </G>
      <G fill={ART_COLORS.paleGlass} stroke={ART_COLORS.charcoal} strokeWidth="6">
        <Circle cx="84" cy="162" r="20" />
        <Circle cx="266" cy="162" r="20" />
      </G>
      <Path d="M116 290l8-44a52 50 0 0 1 102 0l8 44z" fill={ART_COLORS.brand} />
      <Circle cx="175" cy="250" r="30" fill={ART_COLORS.white} />
      <G fill="none" strokeWidth="5" strokeLinecap="round">
        <Path d="M155 252a20 20 0 0 1 40 0" stroke={ART_COLORS.gold} />
        <Path d="M175 254l-15 8" stroke={ART_COLORS.charcoal} />
      </G>
      <Circle cx="175" cy="254" r="5" fill={ART_COLORS.charcoal} />
    </ArchFrame>
  );
}
