import { Circle, Ellipse, G, Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import TukTukShape from "./TukTukShape";

export default function LocationIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <Ellipse cx="246" cy="266" rx="72" ry="17" fill={ART_COLORS.white} opacity=".45" />
      <Ellipse cx="246" cy="266" rx="38" ry="9" fill={ART_COLORS.white} />
      <Path
        d="M246 266c-38-46-60-80-60-112a60 60 0 0 1 120 0c0 32-22 66-60 112z"
        fill={ART_COLORS.roof}
        stroke={ART_COLORS.white}
        strokeWidth="6"
        strokeLinejoin="round"
      />
      <Circle cx="246" cy="154" r="24" fill={ART_COLORS.white} />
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
