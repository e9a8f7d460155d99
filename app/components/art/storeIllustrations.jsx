import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Awning from "./Awning";
import Coin from "./Coin";
import Landscape from "./Landscape";
import QrShape from "./QrShape";
import StatusMark from "./StatusMark";
import TukTukShape from "./TukTukShape";

/** A phone with a blank screen, in the centre of an ArchFrame. */
function PhoneShape() {
  return (
    <>
      <Rect x="115" y="66" width="120" height="240" rx="20" fill={ART_COLORS.charcoal} />
      <Rect x="123" y="74" width="104" height="224" rx="13" fill={ART_COLORS.white} />
      <Rect x="159" y="81" width="32" height="7" rx="3.5" fill={ART_COLORS.charcoal} />
    </>
  );
}

const LOAF_OFFSETS = [66, 90, 114];

export function StorefrontIllustration() {
  return (
    <ArchFrame>
      <Circle cx="238" cy="78" r="26" fill={ART_COLORS.sun} />
      <Landscape />
      <Rect x="34" y="120" width="152" height="170" fill={ART_COLORS.wall} />
      <Rect x="28" y="112" width="164" height="12" rx="4" fill={ART_COLORS.stone} />
      <Rect x="72" y="132" width="76" height="18" rx="9" fill={ART_COLORS.cedar} />
      <Rect x="86" y="139" width="48" height="4" rx="2" fill={ART_COLORS.white} />
      <Rect x="48" y="196" width="84" height="58" rx="5" fill={ART_COLORS.glass} />
      {LOAF_OFFSETS.map((x) => (
        <Ellipse key={x} cx={x} cy="247" rx="11" ry="9" fill={ART_COLORS.gold} />
      ))}
      <Rect x="44" y="252" width="92" height="6" rx="3" fill={ART_COLORS.stone} />
      <Path d="M144 290v-74a16 16 0 0 1 32 0v74z" fill={ART_COLORS.wood} />
      <Circle cx="151" cy="250" r="2.5" fill={ART_COLORS.gold} />
      <Awning transform="translate(26 158)" />
      <G transform="translate(186 192) scale(.47)">
        <TukTukShape />
      </G>
    </ArchFrame>
  );
}

/** A store that has no sign yet, with its shutter down. */
export function ShutteredStoreIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <Rect x="89" y="104" width="172" height="186" fill={ART_COLORS.wall} />
      <Rect x="82" y="96" width="186" height="13" rx="4" fill={ART_COLORS.stone} />
      <Rect
        x="130"
        y="120"
        width="90"
        height="22"
        rx="11"
        fill="none"
        stroke={ART_COLORS.stone}
        strokeWidth="4"
        strokeDasharray="9 7"
      />
      <Rect x="107" y="180" width="136" height="110" fill={ART_COLORS.glass} />
      <Path
        d="M107 208h136M107 224h136M107 240h136M107 256h136"
        stroke={ART_COLORS.window}
        strokeWidth="4"
      />
      <Rect x="161" y="269" width="28" height="7" rx="3.5" fill={ART_COLORS.slate} />
      <Awning transform="translate(80 152) scale(1.13)" />
      <Path d="M56 266q-26-20-14-44 12 8 14 22 4-24 18-30 8 30-18 52z" fill={ART_COLORS.cedar} />
      <Path d="M38 262h36l-5 28H43z" fill={ART_COLORS.roof} />
      <StatusMark kind="plus" transform="translate(262 104) scale(.85)" />
    </ArchFrame>
  );
}

const PARCEL_TRANSFORMS = [
  "translate(70 209)",
  "translate(184 221) scale(.85)",
  "translate(92 153) scale(.7)",
];

export function ParcelIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      {PARCEL_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Rect width="108" height="80" rx="6" fill={ART_COLORS.stone} />
          <Rect width="108" height="14" rx="6" fill={ART_COLORS.wood} />
          <Path d="M43 0h22v38l-11-7-11 7z" fill={ART_COLORS.brand} />
          <Rect x="12" y="52" width="34" height="17" rx="3" fill={ART_COLORS.wall} />
        </G>
      ))}
      <StatusMark kind="check" transform="translate(226 164)" />
    </ArchFrame>
  );
}

/** A member's phone inside the corners of a viewfinder. */
export function ScanIllustration() {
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

/** A member's phone, with the characters under its QR code enlarged. */
export function GiftCodeIllustration() {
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
