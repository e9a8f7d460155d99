import { Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Coin from "./Coin";
import Landscape from "./Landscape";

/** The first coins falling into a jar. */
export default function PointsIllustration({ width }) {
  return (
    <ArchFrame width={width}>
      <Landscape />
      <Rect x="288" y="256" width="9" height="34" fill={ART_COLORS.wood} />
      <Path
        d="M292 186l24 28h-12l22 24h-14l22 24h-84l22-24h-14l22-24h-12z"
        fill={ART_COLORS.cedar}
      />
      <Path
        d="M134 150h82v12q24 12 24 38v66q0 22-22 22h-86q-22 0-22-22v-66q0-26 24-38z"
        fill={ART_COLORS.paleGlass}
        stroke={ART_COLORS.window}
        strokeWidth="5"
      />
      <Path
        d="M127 232v-30q0-14 11-22"
        fill="none"
        stroke={ART_COLORS.white}
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Coin transform="translate(178 128) rotate(12)" />
      <Rect x="124" y="138" width="102" height="20" rx="8" fill={ART_COLORS.roof} />
      <Coin transform="translate(154 260) rotate(-14)" />
      <Coin transform="translate(202 260) rotate(10)" />
      <Coin transform="translate(206 72) scale(.8)" />
      <Coin transform="translate(160 44) scale(.6)" />
    </ArchFrame>
  );
}
