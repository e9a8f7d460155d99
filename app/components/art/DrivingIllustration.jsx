import { Circle, G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import StatusMark from "./StatusMark";
import TukTukShape from "./TukTukShape";
import VillageFrame from "./VillageFrame";

/** A tuk-tuk under its driver's licence. `color` is a key of VEHICLE_COLORS. */
export default function DrivingIllustration({ color, width }) {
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
