import { Circle, G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import TukTukShape from "./TukTukShape";

const BANKNOTES = [
  { transform: "translate(172 44) rotate(14)", color: ART_COLORS.window },
  { transform: "translate(120 66) rotate(-9)", color: ART_COLORS.cedar },
];

/** A tuk-tuk under the cash that it has earned. */
export default function EarningsIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      {BANKNOTES.map(({ transform, color }) => (
        <G key={transform} transform={transform}>
          <Rect
            width="112"
            height="60"
            rx="8"
            fill={color}
            stroke={ART_COLORS.white}
            strokeWidth="4"
          />
          <Circle cx="56" cy="30" r="20" fill={ART_COLORS.white} />
          <Path d="M56 16l8 9h-4l10 12H58v6h-4v-6H42l10-12h-4z" fill={color} />
          <Path
            d="M16 30h8M88 30h8"
            stroke={ART_COLORS.white}
            strokeWidth="6"
            strokeLinecap="round"
          />
        </G>
      ))}
      <Path
        d="M40 200h30M26 222h44M46 244h24"
        stroke={ART_COLORS.white}
        strokeWidth="7"
        strokeLinecap="round"
      />
      <G transform="translate(72 141) scale(.72)">
        <TukTukShape />
      </G>
    </ArchFrame>
  );
}
