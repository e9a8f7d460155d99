import { Circle, G, Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import StatusMark from "./StatusMark";

export default function NoSignalIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M133 288l42-162 42 162M161 180h28l-41 52h54l-67 52"
          stroke={ART_COLORS.charcoal}
          strokeWidth="7"
        />
        <Path
          d="M146 92a38 38 0 0 0 0 48M204 92a38 38 0 0 1 0 48M128 76a62 62 0 0 0 0 80M222 76a62 62 0 0 1 0 80"
          stroke={ART_COLORS.gold}
          strokeWidth="7"
        />
      </G>
      <Circle cx="175" cy="116" r="14" fill={ART_COLORS.charcoal} />
      <StatusMark kind="cross" transform="translate(250 178) scale(.9)" />
    </ArchFrame>
  );
}
