import { Ellipse, G, Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import PinShape from "./PinShape";
import TukTukShape from "./TukTukShape";

export default function LocationIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <Ellipse cx="246" cy="266" rx="72" ry="17" fill={ART_COLORS.white} opacity=".45" />
      <Ellipse cx="246" cy="266" rx="38" ry="9" fill={ART_COLORS.white} />
      <PinShape transform="translate(246 266)" />
      <Path
        d="M166 130a84 84 0 0 1 52-56M146 122a106 106 0 0 1 64-68"
        fill="none"
        stroke={ART_COLORS.gold}
        strokeWidth="7"
        strokeLinecap="round"
      />
      <G transform="translate(14 181) scale(.52)">
        <TukTukShape />
      </G>
    </ArchFrame>
  );
}
