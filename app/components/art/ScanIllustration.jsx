import { Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Coin from "./Coin";
import Landscape from "./Landscape";
import PhoneShape from "./PhoneShape";
import QrShape from "./QrShape";

/** A member's phone inside the corners of a viewfinder. */
export default function ScanIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <PhoneShape />
      <QrShape transform="translate(140 140)" />
      <Rect x="140" y="228" width="70" height="8" rx="4" fill={ART_COLORS.silver} />
      <Rect x="140" y="254" width="70" height="18" rx="9" fill={ART_COLORS.gold} />
      <Path
        d="M84 146v-16q0-12 12-12h8M266 146v-16q0-12-12-12h-8M84 204v16q0 12 12 12h8M266 204v16q0 12-12 12h-8M100 175h150"
        fill="none"
        stroke={ART_COLORS.brand}
        strokeWidth="7"
        strokeLinecap="round"
      />
      <Coin transform="translate(298 256) scale(.8)" />
    </ArchFrame>
  );
}
