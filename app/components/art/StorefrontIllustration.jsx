import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Awning from "./Awning";
import Landscape from "./Landscape";
import TukTukShape from "./TukTukShape";

const LOAF_OFFSETS = [66, 90, 114];

export default function StorefrontIllustration() {
  return (
    <ArchFrame>
      <Circle cx="238" cy="78" r="26" fill={ART_COLORS.sun} />
      <Landscape />
      <Rect x="34" y="120" width="152" height="170" fill={ART_COLORS.wall} />
      <Rect x="28" y="112" width="164" height="12" rx="4" fill={ART_COLORS.stone} />
      <Rect x="72" y="132" width="76" height="18" rx="9" fill={ART_COLORS.cedar} />
      <Rect x="86" y="139" width="48" height="4" rx="2" fill={ART_COLORS.white} />
      <Rect x="48" y="196" width="84" height="58" rx="5" fill={ART_COLORS.glass} />
      {LOAF_OFFSETS.map((x) => (
        <Ellipse key={x} cx={x} cy="247" rx="11" ry="9" fill={ART_COLORS.gold} />
      ))}
      <Rect x="44" y="252" width="92" height="6" rx="3" fill={ART_COLORS.stone} />
      <Path d="M144 290v-74a16 16 0 0 1 32 0v74z" fill={ART_COLORS.wood} />
      <Circle cx="151" cy="250" r="2.5" fill={ART_COLORS.gold} />
      <Awning transform="translate(26 158)" />
      <G transform="translate(186 192) scale(.47)">
        <TukTukShape />
      </G>
    </ArchFrame>
  );
}
