import { Circle, G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import StatusMark from "./StatusMark";
import TukTukShape from "./TukTukShape";
import VillageFrame from "./VillageFrame";

const BANKNOTES = [
  { transform: "translate(172 44) rotate(14)", color: ART_COLORS.window },
  { transform: "translate(120 66) rotate(-9)", color: ART_COLORS.cedar },
];

/** A tuk-tuk under the cash that it has earned. */
export function EarningsIllustration() {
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

/** A filled-in form. `mark` is `clock` or `cross`. */
export function ClipboardIllustration({ mark }) {
  return (
    <ArchFrame>
      <Landscape />
      <Rect x="92" y="74" width="156" height="230" rx="16" fill={ART_COLORS.wood} />
      <Rect x="104" y="90" width="132" height="210" rx="8" fill={ART_COLORS.white} />
      <Rect x="140" y="62" width="60" height="34" rx="11" fill={ART_COLORS.gold} />
      <Rect x="120" y="114" width="44" height="52" rx="8" fill={ART_COLORS.glass} />
      <Circle cx="142" cy="134" r="11" fill={ART_COLORS.stone} />
      <Path d="M124 166a18 18 0 0 1 36 0z" fill={ART_COLORS.slate} />
      <G fill="none" strokeWidth="8" strokeLinecap="round">
        <Path d="M180 128h38" stroke={ART_COLORS.brand} />
        <Path
          d="M180 150h26M124 192h94M124 218h72M124 244h84M124 270h54"
          stroke={ART_COLORS.silver}
        />
      </G>
      <StatusMark kind={mark} transform="translate(250 218) scale(1.15)" />
    </ArchFrame>
  );
}

/** A tuk-tuk under its driver's licence. `color` is a key of VEHICLE_COLORS. */
export function DrivingIllustration({ color, width }) {
  return (
    <VillageFrame width={width}>
      <G transform="translate(128 62) rotate(-7)">
        <Rect width="124" height="78" rx="12" fill={ART_COLORS.white} />
        <Rect x="12" y="14" width="40" height="50" rx="8" fill={ART_COLORS.glass} />
        <Circle cx="32" cy="34" r="10" fill={ART_COLORS.stone} />
        <Path d="M16 64a16 17 0 0 1 32 0z" fill={ART_COLORS.slate} />
        <Path d="M66 24h30" stroke={ART_COLORS.brand} strokeWidth="7" strokeLinecap="round" />
        <Path
          d="M66 40h42M66 55h32"
          stroke={ART_COLORS.silver}
          strokeWidth="7"
          strokeLinecap="round"
        />
        <StatusMark kind="check" transform="translate(122 6) scale(.58)" />
      </G>
      <G transform="translate(62 145) scale(.7)">
        <TukTukShape color={color} />
      </G>
    </VillageFrame>
  );
}
