import { Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import PhoneShape from "./PhoneShape";
import QrShape from "./QrShape";

/** A member's phone, with the characters under its QR code enlarged. */
export default function GiftCodeIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <PhoneShape />
      <QrShape transform="translate(140 108)" />
      <Rect
        x="66"
        y="198"
        width="218"
        height="56"
        rx="16"
        fill={ART_COLORS.white}
        stroke={ART_COLORS.brand}
        strokeWidth="6"
      />
      <Path
        d="M90 226h44M154 226h44M218 226h44"
        stroke={ART_COLORS.ink}
        strokeWidth="9"
        strokeDasharray="1 13"
        strokeLinecap="round"
      />
    </ArchFrame>
  );
}
