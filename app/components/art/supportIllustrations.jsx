import { Circle, G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import StatusMark from "./StatusMark";
import TukTukShape from "./TukTukShape";

export function ChatIllustration() {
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

const DOT_OFFSETS = [246, 264, 282];

export function MailIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <Path d="M78 190l88-66 88 66v100H78z" fill={ART_COLORS.roof} />
      <Rect x="98" y="112" width="136" height="150" rx="10" fill={ART_COLORS.white} />
      <Path d="M120 142h52" stroke={ART_COLORS.brand} strokeWidth="9" strokeLinecap="round" />
      <Path
        d="M120 166h92M120 188h92"
        stroke={ART_COLORS.silver}
        strokeWidth="9"
        strokeLinecap="round"
      />
      <Path d="M78 190l88 56 88-56v100H78z" fill={ART_COLORS.brand} />
      <Path d="M78 290l78-58q10-7 20 0l78 58z" fill={ART_COLORS.gold} />
      <Path
        d="M244 82h40a22 22 0 0 1 22 22v10a22 22 0 0 1-22 22h-22l-20 17v-17a22 22 0 0 1-20-22v-10a22 22 0 0 1 22-22z"
        fill={ART_COLORS.cedar}
        stroke={ART_COLORS.white}
        strokeWidth="5"
        strokeLinejoin="round"
      />
      {DOT_OFFSETS.map((x) => (
        <Circle key={x} cx={x} cy="109" r="5" fill={ART_COLORS.white} />
      ))}
    </ArchFrame>
  );
}

export function SignpostIllustration() {
  return (
    <ArchFrame>
      <Circle cx="246" cy="72" r="22" fill={ART_COLORS.sun} />
      <Landscape />
      <Rect x="168" y="84" width="14" height="210" rx="7" fill={ART_COLORS.wood} />
      <Path d="M132 104h118l24 21-24 21H132z" fill={ART_COLORS.brand} />
      <Path d="M218 158H100l-24 21 24 21h118z" fill={ART_COLORS.cedar} />
      <Path
        d="M152 125h84M114 179h62"
        stroke={ART_COLORS.white}
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Path d="M236 290v-30a22 22 0 0 1 44 0v30z" fill={ART_COLORS.wall} />
      <Path d="M236 260a22 22 0 0 1 44 0z" fill={ART_COLORS.roof} />
      <Path d="M108 290a18 18 0 0 1 20-22 22 22 0 0 1 42 4l2 18z" fill={ART_COLORS.cedar} />
    </ArchFrame>
  );
}

export function NoSignalIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M133 288l42-162 42 162M161 180h28l-41 52h54l-67 52"
          stroke="currentColor"
          strokeWidth="7"
        />
        <Path
          d="M146 92a38 38 0 0 0 0 48M204 92a38 38 0 0 1 0 48M128 76a62 62 0 0 0 0 80M222 76a62 62 0 0 1 0 80"
          stroke={ART_COLORS.gold}
          strokeWidth="7"
        />
      </G>
      <Circle cx="175" cy="116" r="14" fill="currentColor" />
      <StatusMark kind="cross" transform="translate(250 178) scale(.9)" />
    </ArchFrame>
  );
}
