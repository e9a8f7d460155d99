import { Circle, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Coin from "./Coin";
import Landscape from "./Landscape";

/** Points that return to a wallet. */
export default function RefundIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <Path
        d="M262 116c0-66-92-70-92-4m-18-16l18 20 19-19"
        fill="none"
        stroke={ART_COLORS.cedar}
        strokeWidth="10"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Coin transform="translate(266 152) scale(.8)" />
      <Rect x="92" y="170" width="140" height="60" rx="14" fill={ART_COLORS.darkLeather} />
      <Coin transform="translate(138 168) rotate(-14) scale(1.1)" />
      <Coin transform="translate(184 162) rotate(10) scale(1.1)" />
      <Rect x="84" y="184" width="160" height="104" rx="16" fill={ART_COLORS.brand} />
      <Path
        d="M102 202h124M102 271h124"
        stroke={ART_COLORS.paleGold}
        strokeWidth="3"
        strokeDasharray="8 8"
        strokeLinecap="round"
      />
      <Rect x="194" y="218" width="60" height="38" rx="14" fill={ART_COLORS.darkLeather} />
      <Circle cx="215" cy="237" r="7" fill={ART_COLORS.gold} />
    </ArchFrame>
  );
}
