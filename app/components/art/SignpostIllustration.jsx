import { Circle, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";

export default function SignpostIllustration() {
  return (
    <ArchFrame>
      <Circle cx="246" cy="72" r="22" fill={ART_COLORS.sun} />
      <Landscape />
      <Rect x="168" y="84" width="14" height="210" rx="7" fill={ART_COLORS.wood} />
      <Path d="M132 104h118l24 21-24 21H132z" fill={ART_COLORS.brand} />
      <Path d="M218 158H100l-24 21 24 21h118z" fill={ART_COLORS.cedar} />
      <Path
        d="M152 125h84M114 179h62"
        stroke={ART_COLORS.white}
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Path d="M236 290v-30a22 22 0 0 1 44 0v30z" fill={ART_COLORS.wall} />
      <Path d="M236 260a22 22 0 0 1 44 0z" fill={ART_COLORS.roof} />
      <Path d="M108 290a18 18 0 0 1 20-22 22 22 0 0 1 42 4l2 18z" fill={ART_COLORS.cedar} />
    </ArchFrame>
  );
}
