import { G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import StatusMark from "./StatusMark";

/** An opened gift box under confetti. */
export default function OpenGiftIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <Path d="M122 192L77 0h196l-45 192z" fill={ART_COLORS.white} opacity=".55" />
      <G fill="none" strokeWidth="8" strokeLinecap="round">
        <Path d="M134 72l-6-12M222 146l9-9M196 48l3-12" stroke={ART_COLORS.cedar} />
        <Path d="M126 148l-9-9M228 84l9-10" stroke={ART_COLORS.roof} />
        <Path d="M160 48v1M246 116v1M112 110v1" stroke={ART_COLORS.window} />
      </G>
      <Path
        d="M175 82l13 27 30 4-22 21 6 30-27-15-27 15 6-30-22-21 30-4z"
        fill={ART_COLORS.gold}
        stroke={ART_COLORS.gold}
        strokeWidth="8"
        strokeLinejoin="round"
      />
      <Rect x="114" y="188" width="122" height="104" rx="6" fill={ART_COLORS.brand} />
      <Rect x="162" y="188" width="26" height="102" fill={ART_COLORS.paleGold} />
      <G transform="translate(36 277) rotate(-67)">
        <Rect width="126" height="30" rx="8" fill={ART_COLORS.roof} />
        <Rect x="51" width="24" height="30" fill={ART_COLORS.paleGold} />
      </G>
      <StatusMark kind="check" transform="translate(250 236) scale(.9)" />
    </ArchFrame>
  );
}
