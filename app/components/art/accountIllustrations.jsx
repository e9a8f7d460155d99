import { Circle, G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import TukTukShape from "./TukTukShape";
import VillageFrame from "./VillageFrame";

export function RideIllustration({ width }) {
  return (
    <VillageFrame width={width}>
      <G transform="translate(70 153) scale(.66)">
        <TukTukShape />
      </G>
    </VillageFrame>
  );
}

const PIN_BOX_OFFSETS = [126, 150, 174, 198];

export function SafetyIllustration({ width }) {
  return (
    <ArchFrame width={width}>
      <Landscape />
      <Rect x="108" y="56" width="128" height="250" rx="22" fill={ART_COLORS.charcoal} />
      <Rect x="116" y="64" width="112" height="240" rx="15" fill={ART_COLORS.silver} />
      <Path
        d="M116 112h112M116 166h112M146 64v150M198 64v150"
        stroke={ART_COLORS.white}
        strokeWidth="8"
      />
      <Path
        d="M146 188v-22h52v-54"
        fill="none"
        stroke={ART_COLORS.brand}
        strokeWidth="6"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx="146"
        cy="188"
        r="8"
        fill={ART_COLORS.brand}
        stroke={ART_COLORS.white}
        strokeWidth="3"
      />
      <Circle
        cx="198"
        cy="110"
        r="10"
        fill={ART_COLORS.ink}
        stroke={ART_COLORS.white}
        strokeWidth="3"
      />
      <Rect x="154" y="70" width="36" height="8" rx="4" fill={ART_COLORS.charcoal} />
      <Rect x="116" y="208" width="112" height="96" rx="14" fill={ART_COLORS.white} />
      {PIN_BOX_OFFSETS.map((x) => (
        <G key={x}>
          <Rect x={x} y="222" width="20" height="28" rx="6" fill={ART_COLORS.peach} />
          <Circle cx={x + 10} cy="236" r="4" fill={ART_COLORS.ink} />
        </G>
      ))}
      <Rect x="126" y="260" width="92" height="18" rx="9" fill={ART_COLORS.brand} />
      <Path
        d="M262 128q20 14 42 15v36q0 38-42 56-42-18-42-56v-36q22-1 42-15z"
        fill={ART_COLORS.cedar}
        stroke={ART_COLORS.white}
        strokeWidth="6"
        strokeLinejoin="round"
      />
      <Path
        d="M244 181l13 13 24-27"
        fill="none"
        stroke={ART_COLORS.white}
        strokeWidth="8"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx="66" cy="186" r="28" fill={ART_COLORS.white} />
      <Path
        d="M66 202q-17-11-17-21a9 9 0 0 1 17-4 9 9 0 0 1 17 4q0 10-17 21z"
        fill={ART_COLORS.roof}
      />
    </ArchFrame>
  );
}

/** A name card under festive bunting. */
export function WelcomeIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <Path d="M40 44q135 64 270 0" fill="none" stroke={ART_COLORS.wood} strokeWidth="3" />
      <Path d="M74 58l30 9-23 25zM202 75l31-5-11 32z" fill={ART_COLORS.roof} />
      <Path d="M117 70l31 5-20 27zM246 67l30-9-7 34z" fill={ART_COLORS.cedar} />
      <Path d="M159 76h32l-16 30z" fill={ART_COLORS.gold} />
      <Path d="M112 240v50M238 240v50" stroke={ART_COLORS.wood} strokeWidth="10" />
      <Rect x="66" y="128" width="218" height="124" rx="18" fill={ART_COLORS.white} />
      <Path d="M66 156v-10a18 18 0 0 1 18-18h182a18 18 0 0 1 18 18v10z" fill={ART_COLORS.brand} />
      <Circle cx="120" cy="204" r="32" fill={ART_COLORS.peach} />
      <Circle cx="120" cy="195" r="11" fill={ART_COLORS.roof} />
      <Path d="M98 227a23 23 0 0 1 44 0 32 32 0 0 1-44 0z" fill={ART_COLORS.roof} />
      <Path d="M172 192h86" stroke={ART_COLORS.charcoal} strokeWidth="10" strokeLinecap="round" />
      <Path d="M172 217h52" stroke={ART_COLORS.silver} strokeWidth="10" strokeLinecap="round" />
    </ArchFrame>
  );
}

/** A padlock beside a parked tuk-tuk. */
export function LockedIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <G transform="translate(14 181) scale(.52)">
        <TukTukShape color="white" />
      </G>
      <Path
        d="M218 186v-34a33 33 0 0 1 66 0v34"
        fill="none"
        stroke="currentColor"
        strokeWidth="15"
      />
      <Rect x="190" y="180" width="122" height="108" rx="18" fill={ART_COLORS.roof} />
      <Circle cx="251" cy="224" r="14" fill={ART_COLORS.white} />
      <Path d="M251 230v26" stroke={ART_COLORS.white} strokeWidth="12" strokeLinecap="round" />
    </ArchFrame>
  );
}
