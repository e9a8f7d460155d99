import { Circle, G, Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";

const PIN_TRANSFORMS = ["translate(116 250)", "translate(160 178)", "translate(220 120)"];

/** The outline of Lebanon, with pins from south to north. */
export default function CountryIllustration({ width }) {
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
