import { Circle, G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Awning from "./Awning";
import Coin from "./Coin";
import Landscape from "./Landscape";
import QrShape from "./QrShape";
import StatusMark from "./StatusMark";

const COIN_TRANSFORMS = [
  "translate(176 62)",
  "translate(262 104) scale(.8)",
  "translate(66 160) scale(.7)",
];

export function GiftIllustration({ width }) {
  return (
    <ArchFrame width={width}>
      <Landscape />
      {COIN_TRANSFORMS.map((transform) => (
        <Coin key={transform} transform={transform} />
      ))}
      <Path
        d="M175 154c-14-40-52-40-48-16 2 12 26 16 48 16 22 0 46-4 48-16 4-24-34-24-48 16z"
        fill="none"
        stroke={ART_COLORS.gold}
        strokeWidth="10"
        strokeLinejoin="round"
      />
      <Rect x="114" y="180" width="122" height="110" rx="6" fill={ART_COLORS.brand} />
      <Rect x="104" y="154" width="142" height="36" rx="8" fill={ART_COLORS.roof} />
      <Rect x="162" y="154" width="26" height="136" fill={ART_COLORS.paleGold} />
      <Path
        d="M268 226v-12a15 15 0 0 1 30 0v12"
        fill="none"
        stroke="currentColor"
        strokeWidth="5"
      />
      <Path d="M254 222h58l6 68h-70z" fill={ART_COLORS.cedar} />
      <Path
        d="M270 246a13 13 0 0 0 26 0"
        fill="none"
        stroke={ART_COLORS.white}
        strokeWidth="5"
        strokeLinecap="round"
      />
      <Path
        d="M50 248h-5a12 12 0 0 0 0 24h7"
        fill="none"
        stroke={ART_COLORS.wall}
        strokeWidth="7"
      />
      <Path d="M48 238h52v34q0 17-17 17H65q-17 0-17-17z" fill={ART_COLORS.wall} />
      <Rect x="48" y="250" width="52" height="9" fill={ART_COLORS.window} />
    </ArchFrame>
  );
}

/** A market stall with an empty shelf and one parcel still to unpack. */
export function GiftStallIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <Rect x="84" y="130" width="182" height="110" fill={ART_COLORS.wall} />
      <Path d="M84 130v110M266 130v110M84 190h96" stroke={ART_COLORS.wood} strokeWidth="7" />
      <Awning transform="translate(70 108) scale(1.25)" stripeColor={ART_COLORS.paleGold} />
      <Rect x="64" y="100" width="222" height="12" rx="6" fill={ART_COLORS.roof} />
      <Coin transform="translate(175 72)" />
      <Rect x="198" y="196" width="46" height="38" rx="3" fill={ART_COLORS.cedar} />
      <Path
        d="M221 234v-38l-13-12M221 196l13-12"
        fill="none"
        stroke={ART_COLORS.gold}
        strokeWidth="7"
        strokeLinecap="round"
      />
      <Rect x="78" y="240" width="194" height="50" fill={ART_COLORS.stone} />
      <Rect x="68" y="232" width="214" height="12" rx="4" fill={ART_COLORS.wood} />
    </ArchFrame>
  );
}

/** An opened gift box under confetti. */
export function OpenGiftIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <Path d="M122 192L77 0h196l-45 192z" fill={ART_COLORS.white} opacity=".55" />
      <G fill="none" strokeWidth="8" strokeLinecap="round">
        <Path d="M134 72l-6-12M222 146l9-9M196 48l3-12" stroke={ART_COLORS.cedar} />
        <Path d="M126 148l-9-9M228 84l9-10" stroke={ART_COLORS.roof} />
        <Path d="M160 48v1M246 116v1M112 110v1" stroke={ART_COLORS.window} />
      </G>
      <Path
        d="M175 82l13 27 30 4-22 21 6 30-27-15-27 15 6-30-22-21 30-4z"
        fill={ART_COLORS.gold}
        stroke={ART_COLORS.gold}
        strokeWidth="8"
        strokeLinejoin="round"
      />
      <Rect x="114" y="188" width="122" height="104" rx="6" fill={ART_COLORS.brand} />
      <Rect x="162" y="188" width="26" height="102" fill={ART_COLORS.paleGold} />
      <G transform="translate(36 277) rotate(-67)">
        <Rect width="126" height="30" rx="8" fill={ART_COLORS.roof} />
        <Rect x="51" width="24" height="30" fill={ART_COLORS.paleGold} />
      </G>
      <StatusMark kind="check" transform="translate(250 236) scale(.9)" />
    </ArchFrame>
  );
}

/** The first coins falling into a jar. */
export function PointsIllustration({ width }) {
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

/** Points that return to a wallet. */
export function RefundIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <Path
        d="M262 116c0-66-92-70-92-4m-18-16l18 20 19-19"
        fill="none"
        stroke={ART_COLORS.cedar}
        strokeWidth="10"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Coin transform="translate(266 152) scale(.8)" />
      <Rect x="92" y="170" width="140" height="60" rx="14" fill={ART_COLORS.darkLeather} />
      <Coin transform="translate(138 168) rotate(-14) scale(1.1)" />
      <Coin transform="translate(184 162) rotate(10) scale(1.1)" />
      <Rect x="84" y="184" width="160" height="104" rx="16" fill={ART_COLORS.brand} />
      <Path
        d="M102 202h124M102 271h124"
        stroke={ART_COLORS.paleGold}
        strokeWidth="3"
        strokeDasharray="8 8"
        strokeLinecap="round"
      />
      <Rect x="194" y="218" width="60" height="38" rx="14" fill={ART_COLORS.darkLeather} />
      <Circle cx="215" cy="237" r="7" fill={ART_COLORS.gold} />
    </ArchFrame>
  );
}

export function VoucherIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <G transform="translate(58 152) rotate(-9)">
        <Path
          d="M14 0h58a10 10 0 0 0 10 10v96a10 10 0 0 0-10 10H14q-14 0-14-14V14Q0 0 14 0z"
          fill={ART_COLORS.brand}
        />
        <Path
          d="M92 0h114q14 0 14 14v88q0 14-14 14H92a10 10 0 0 0-10-10V10A10 10 0 0 0 92 0z"
          fill={ART_COLORS.white}
        />
        <Coin transform="translate(40 58)" />
        <QrShape transform="translate(116 14)" />
        <Path d="M116 99h70" stroke={ART_COLORS.brand} strokeWidth="7" strokeDasharray="20 5" />
      </G>
      <Coin transform="translate(222 70) scale(.7)" />
    </ArchFrame>
  );
}
