import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import PinShape from "./PinShape";
import TukTukShape from "./TukTukShape";

export default function RoadIllustration() {
  return (
    <ArchFrame>
      <Circle cx="176" cy="72" r="26" fill={ART_COLORS.sun} />
      <Landscape />
      <Path
        d="M96 290c40-34 150-30 150-52 0-14-52-16-52-38 0-18 40-22 56-34h14c-8 16-44 22-44 33 0 12 76 10 76 41 0 22-34 36-56 50z"
        fill={ART_COLORS.wall}
      />
      <Path
        d="M176 288c34-20 95-26 95-49 0-22-64-21-64-39 0-13 34-20 48-32"
        fill="none"
        stroke={ART_COLORS.stone}
        strokeWidth="3"
        strokeDasharray="9 9"
        strokeLinecap="round"
      />
      <Ellipse cx="258" cy="165" rx="16" ry="5" fill={ART_COLORS.stone} />
      <PinShape transform="translate(258 164) scale(.47)" />
      <Rect x="309" y="262" width="7" height="28" fill={ART_COLORS.wood} />
      <Path d="M312 218l16 24h-8l16 24h-47l16-24h-8z" fill={ART_COLORS.cedar} />
      <G transform="translate(22 190) scale(.48)">
        <TukTukShape />
      </G>
    </ArchFrame>
  );
}
