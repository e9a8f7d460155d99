import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import PinShape from "./PinShape";
import StatusMark from "./StatusMark";
import TukTukShape from "./TukTukShape";
import VillageFrame from "./VillageFrame";

/** A tuk-tuk that has stopped at a road barrier. */
export function BarrierIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <G transform="translate(12 169) scale(.58)">
        <TukTukShape />
      </G>
      <Path d="M228 288v-76m76 76v-76m-38 0v-50" stroke="currentColor" strokeWidth="8" />
      <Rect x="208" y="208" width="116" height="34" rx="5" fill={ART_COLORS.white} />
      <Path
        d="M230 208h18l-16 34h-18zm36 0h18l-16 34h-18zm36 0h18l-16 34h-18z"
        fill={ART_COLORS.roof}
      />
      <StatusMark kind="minus" transform="translate(266 146)" />
    </ArchFrame>
  );
}

/** A tuk-tuk stand at which only a cat is waiting. */
export function EmptyStandIllustration() {
  return (
    <VillageFrame>
      <Rect x="226" y="170" width="7" height="120" fill="currentColor" />
      <Circle
        cx="229"
        cy="152"
        r="35"
        fill={ART_COLORS.white}
        stroke={ART_COLORS.brand}
        strokeWidth="6"
      />
      <G transform="translate(203 134) scale(.16)">
        <TukTukShape />
      </G>
      <Path d="M114 222v68M196 222v68" stroke="currentColor" strokeWidth="6" />
      <Path
        d="M104 226h102M104 241h102M98 263h114"
        stroke={ART_COLORS.leather}
        strokeWidth="10"
        strokeLinecap="round"
      />
      <Path
        d="M138 258q-4-24 8-36-8-6-6-16v-16l11 8h10l11-8v16q2 10-6 16 12 12 8 36z"
        fill={ART_COLORS.slate}
      />
      <Path
        d="M170 254q16 2 12 22"
        fill="none"
        stroke={ART_COLORS.slate}
        strokeWidth="7"
        strokeLinecap="round"
      />
      <Path
        d="M150 208v2M162 208v2"
        stroke={ART_COLORS.gold}
        strokeWidth="4"
        strokeLinecap="round"
      />
    </VillageFrame>
  );
}

export function RoadIllustration() {
  return (
    <ArchFrame>
      <Circle cx="176" cy="72" r="26" fill={ART_COLORS.sun} />
      <Landscape />
      <Path
        d="M96 290c40-34 150-30 150-52 0-14-52-16-52-38 0-18 40-22 56-34h14c-8 16-44 22-44 33 0 12 76 10 76 41 0 22-34 36-56 50z"
        fill={ART_COLORS.wall}
      />
      <Path
        d="M176 288c34-20 95-26 95-49 0-22-64-21-64-39 0-13 34-20 48-32"
        fill="none"
        stroke={ART_COLORS.stone}
        strokeWidth="3"
        strokeDasharray="9 9"
        strokeLinecap="round"
      />
      <Ellipse cx="258" cy="165" rx="16" ry="5" fill={ART_COLORS.stone} />
      <PinShape transform="translate(258 164) scale(.47)" />
      <Rect x="309" y="262" width="7" height="28" fill={ART_COLORS.wood} />
      <Path d="M312 218l16 24h-8l16 24h-47l16-24h-8z" fill={ART_COLORS.cedar} />
      <G transform="translate(22 190) scale(.48)">
        <TukTukShape />
      </G>
    </ArchFrame>
  );
}

/** The open road, seen over a tuk-tuk's handlebar. */
export function HandlebarIllustration() {
  return (
    <ArchFrame>
      <Circle cx="190" cy="84" r="28" fill={ART_COLORS.sun} />
      <Landscape />
      <Path d="M60 290l112-114h14l104 114z" fill={ART_COLORS.wall} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M112 228l-22-52M238 228l22-52" stroke={ART_COLORS.charcoal} strokeWidth="6" />
        <Path d="M60 226h46l40 22h58l40-22h46" stroke={ART_COLORS.charcoal} strokeWidth="13" />
        <Path d="M52 226h36M262 226h36" stroke={ART_COLORS.leather} strokeWidth="22" />
      </G>
      <G fill={ART_COLORS.paleGlass} stroke={ART_COLORS.charcoal} strokeWidth="6">
        <Circle cx="84" cy="162" r="20" />
        <Circle cx="266" cy="162" r="20" />
      </G>
      <Path d="M116 290l8-44a52 50 0 0 1 102 0l8 44z" fill={ART_COLORS.brand} />
      <Circle cx="175" cy="250" r="30" fill={ART_COLORS.white} />
      <G fill="none" strokeWidth="5" strokeLinecap="round">
        <Path d="M155 252a20 20 0 0 1 40 0" stroke={ART_COLORS.gold} />
        <Path d="M175 254l-15 8" stroke={ART_COLORS.charcoal} />
      </G>
      <Circle cx="175" cy="254" r="5" fill={ART_COLORS.charcoal} />
    </ArchFrame>
  );
}

/** A tuk-tuk in front of a U-turn sign. */
export function UTurnIllustration({ vehicleColor }) {
  return (
    <ArchFrame>
      <Landscape />
      <Rect x="256" y="170" width="8" height="120" fill="currentColor" />
      <Circle
        cx="260"
        cy="140"
        r="46"
        fill={ART_COLORS.roof}
        stroke={ART_COLORS.white}
        strokeWidth="6"
      />
      <Path
        d="M278 164v-32a16 16 0 0 0-32 0v26m-13-12l13 14 13-14"
        fill="none"
        stroke={ART_COLORS.white}
        strokeWidth="8"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G transform="translate(22 153) scale(.66)">
        <TukTukShape color={vehicleColor} />
      </G>
    </ArchFrame>
  );
}
