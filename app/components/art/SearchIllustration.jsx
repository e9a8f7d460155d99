import { Circle, Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";

/** A magnifying glass over a folded map. */
export default function SearchIllustration({ width }) {
  return (
    <ArchFrame width={width}>
      <Landscape />
      <Path d="M56 160l76-22 82 22 78-22v116l-78 22-82-22-76 22z" fill={ART_COLORS.white} />
      <Path d="M132 138l82 22v116l-82-22z" fill={ART_COLORS.silver} />
      <Path
        d="M80 246q20-52 58-32t62 18 68-52"
        fill="none"
        stroke={ART_COLORS.roof}
        strokeWidth="7"
        strokeDasharray="4 14"
        strokeLinecap="round"
      />
      <Path d="M226 178l52 56" stroke={ART_COLORS.leather} strokeWidth="20" strokeLinecap="round" />
      <Circle
        cx="184"
        cy="132"
        r="56"
        fill={ART_COLORS.paleGlass}
        stroke={ART_COLORS.charcoal}
        strokeWidth="13"
      />
      <Path
        d="M167 118a17 17 0 1 1 26 14q-9 5-9 12m0 18v1"
        fill="none"
        stroke={ART_COLORS.roof}
        strokeWidth="10"
        strokeLinecap="round"
      />
    </ArchFrame>
  );
}
