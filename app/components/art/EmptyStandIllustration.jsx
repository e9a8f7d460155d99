import { Circle, G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import TukTukShape from "./TukTukShape";
import VillageFrame from "./VillageFrame";

/** A tuk-tuk stand at which only a cat is waiting. */
export default function EmptyStandIllustration() {
  return (
    <VillageFrame>
      <Rect x="226" y="170" width="7" height="120" fill={ART_COLORS.charcoal} />
      <Circle
        cx="229"
        cy="152"
        r="35"
        fill={ART_COLORS.white}
        stroke={ART_COLORS.brand}
        strokeWidth="6"
      />
      <G transform="translate(203 134) scale(.16)">
        <TukTukShape />
      </G>
      <Path d="M114 222v68M196 222v68" stroke={ART_COLORS.charcoal} strokeWidth="6" />
      <Path
        d="M104 226h102M104 241h102M98 263h114"
        stroke={ART_COLORS.leather}
        strokeWidth="10"
        strokeLinecap="round"
      />
      <Path
        d="M138 258q-4-24 8-36-8-6-6-16v-16l11 8h10l11-8v16q2 10-6 16 12 12 8 36z"
        fill={ART_COLORS.slate}
      />
      <Path
        d="M170 254q16 2 12 22"
        fill="none"
        stroke={ART_COLORS.slate}
        strokeWidth="7"
        strokeLinecap="round"
      />
      <Path
        d="M150 208v2M162 208v2"
        stroke={ART_COLORS.gold}
        strokeWidth="4"
        strokeLinecap="round"
      />
    </VillageFrame>
  );
}
