import { Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Coin from "./Coin";
import Landscape from "./Landscape";

const COIN_TRANSFORMS = [
  "translate(176 62)",
  "translate(262 104) scale(.8)",
  "translate(66 160) scale(.7)",
];

export default function GiftIllustration({ width }) {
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
        stroke={ART_COLORS.charcoal}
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
