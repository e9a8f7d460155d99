import { Circle, Ellipse, G, Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import PinShape from "./PinShape";
import TukTukShape from "./TukTukShape";
import VillageFrame from "./VillageFrame";

const PIN_TRANSFORMS = ["translate(116 250)", "translate(160 178)", "translate(220 120)"];

/** The outline of Lebanon, with pins from south to north. */
export function CountryIllustration({ width }) {
  return (
    <ArchFrame width={width}>
      <Landscape />
      <Path
        d="M72 270L84 244L108 203L121 155L141 142L145 104L166 77L188 65L188 50L234 47L252 55L240 70L263 81L273 112L257 133L228 152L238 165L200 166L186 192L197 200L167 226L135 246L125 270L102 274z"
        fill={ART_COLORS.white}
        stroke={ART_COLORS.cedar}
        strokeWidth="7"
        strokeLinejoin="round"
      />
      {PIN_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path
            d="M0 0c-12-15-20-25-20-37a20 20 0 0 1 40 0c0 12-8 22-20 37z"
            fill={ART_COLORS.roof}
          />
          <Circle cy="-37" r="8" fill={ART_COLORS.white} />
        </G>
      ))}
    </ArchFrame>
  );
}

/** A magnifying glass over a folded map. */
export function SearchIllustration({ width }) {
  return (
    <ArchFrame width={width}>
      <Landscape />
      <Path d="M56 160l76-22 82 22 78-22v116l-78 22-82-22-76 22z" fill={ART_COLORS.white} />
      <Path d="M132 138l82 22v116l-82-22z" fill={ART_COLORS.silver} />
      <Path
        d="M80 246q20-52 58-32t62 18 68-52"
        fill="none"
        stroke={ART_COLORS.roof}
        strokeWidth="7"
        strokeDasharray="4 14"
        strokeLinecap="round"
      />
      <Path d="M226 178l52 56" stroke={ART_COLORS.leather} strokeWidth="20" strokeLinecap="round" />
      <Circle
        cx="184"
        cy="132"
        r="56"
        fill={ART_COLORS.paleGlass}
        stroke={ART_COLORS.charcoal}
        strokeWidth="13"
      />
      <Path
        d="M167 118a17 17 0 1 1 26 14q-9 5-9 12m0 18v1"
        fill="none"
        stroke={ART_COLORS.roof}
        strokeWidth="10"
        strokeLinecap="round"
      />
    </ArchFrame>
  );
}

/** A pin with a heart, on the village street. */
export function SavedPlaceIllustration() {
  return (
    <VillageFrame>
      <PinShape transform="translate(186 284) scale(.78)">
        <Path d="M0-80l-27-28a17 17 0 1 1 27-19 17 17 0 1 1 27 19z" />
      </PinShape>
    </VillageFrame>
  );
}

export function LocationIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <Ellipse cx="246" cy="266" rx="72" ry="17" fill={ART_COLORS.white} opacity=".45" />
      <Ellipse cx="246" cy="266" rx="38" ry="9" fill={ART_COLORS.white} />
      <PinShape transform="translate(246 266)" />
      <Path
        d="M166 130a84 84 0 0 1 52-56M146 122a106 106 0 0 1 64-68"
        fill="none"
        stroke={ART_COLORS.gold}
        strokeWidth="7"
        strokeLinecap="round"
      />
      <G transform="translate(14 181) scale(.52)">
        <TukTukShape />
      </G>
    </ArchFrame>
  );
}
