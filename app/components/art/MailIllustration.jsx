import { Circle, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";

const DOT_OFFSETS = [246, 264, 282];

export default function MailIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <Path d="M78 190l88-66 88 66v100H78z" fill={ART_COLORS.roof} />
      <Rect x="98" y="112" width="136" height="150" rx="10" fill={ART_COLORS.white} />
      <Path d="M120 142h52" stroke={ART_COLORS.brand} strokeWidth="9" strokeLinecap="round" />
      <Path
        d="M120 166h92M120 188h92"
        stroke={ART_COLORS.silver}
        strokeWidth="9"
        strokeLinecap="round"
      />
      <Path d="M78 190l88 56 88-56v100H78z" fill={ART_COLORS.brand} />
      <Path d="M78 290l78-58q10-7 20 0l78 58z" fill={ART_COLORS.gold} />
      <Path
        d="M244 82h40a22 22 0 0 1 22 22v10a22 22 0 0 1-22 22h-22l-20 17v-17a22 22 0 0 1-20-22v-10a22 22 0 0 1 22-22z"
        fill={ART_COLORS.cedar}
        stroke={ART_COLORS.white}
        strokeWidth="5"
        strokeLinejoin="round"
      />
      {DOT_OFFSETS.map((x) => (
        <Circle key={x} cx={x} cy="109" r="5" fill={ART_COLORS.white} />
      ))}
    </ArchFrame>
  );
}
