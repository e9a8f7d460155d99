import { Circle, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";

/** A name card under festive bunting. */
export default function WelcomeIllustration({ width }) {
  return (
    <ArchFrame width={width}>
      <Landscape />
      <Path d="M40 44q135 64 270 0" fill="none" stroke={ART_COLORS.wood} strokeWidth="3" />
      <Path d="M74 58l30 9-23 25zM202 75l31-5-11 32z" fill={ART_COLORS.roof} />
      <Path d="M117 70l31 5-20 27zM246 67l30-9-7 34z" fill={ART_COLORS.cedar} />
      <Path d="M159 76h32l-16 30z" fill={ART_COLORS.gold} />
      <Path d="M112 240v50M238 240v50" stroke={ART_COLORS.wood} strokeWidth="10" />
      <Rect x="66" y="128" width="218" height="124" rx="18" fill={ART_COLORS.white} />
      <Path d="M66 156v-10a18 18 0 0 1 18-18h182a18 18 0 0 1 18 18v10z" fill={ART_COLORS.brand} />
      <Circle cx="120" cy="204" r="32" fill={ART_COLORS.peach} />
      <Circle cx="120" cy="195" r="11" fill={ART_COLORS.roof} />
      <Path d="M98 227a23 23 0 0 1 44 0 32 32 0 0 1-44 0z" fill={ART_COLORS.roof} />
      <Path d="M172 192h86" stroke={ART_COLORS.charcoal} strokeWidth="10" strokeLinecap="round" />
      <Path d="M172 217h52" stroke={ART_COLORS.silver} strokeWidth="10" strokeLinecap="round" />
    </ArchFrame>
  );
}
