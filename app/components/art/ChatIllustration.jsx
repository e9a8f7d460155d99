import { Circle, G, Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import TukTukShape from "./TukTukShape";

export default function ChatIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <Path
        d="M142 44h78a24 24 0 0 1 24 24v14a24 24 0 0 1-24 24h-62l-26 22 3-23a24 24 0 0 1-17-23V68a24 24 0 0 1 24-24z"
        fill={ART_COLORS.white}
      />
      <Path
        d="M144 66h74M144 85h46"
        stroke={ART_COLORS.stone}
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Path
        d="M244 126h48a24 24 0 0 1 24 24v4a24 24 0 0 1-15 22l3 22-24-20h-36a24 24 0 0 1-24-24v-4a24 24 0 0 1 24-24z"
        fill={ART_COLORS.roof}
      />
      {[247, 268, 289].map((centerX) => (
        <Circle key={centerX} cx={centerX} cy="152" r="6" fill={ART_COLORS.white} />
      ))}
      <G transform="translate(28 165) scale(.6)">
        <TukTukShape />
      </G>
    </ArchFrame>
  );
}
