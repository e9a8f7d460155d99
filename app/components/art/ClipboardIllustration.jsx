import { Circle, G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import StatusMark from "./StatusMark";

/** A filled-in form. `mark` is `clock` or `cross`. */
export default function ClipboardIllustration({ mark }) {
  return (
    <ArchFrame>
      <Landscape />
      <Rect x="92" y="74" width="156" height="230" rx="16" fill={ART_COLORS.wood} />
      <Rect x="104" y="90" width="132" height="210" rx="8" fill={ART_COLORS.white} />
      <Rect x="140" y="62" width="60" height="34" rx="11" fill={ART_COLORS.gold} />
      <Rect x="120" y="114" width="44" height="52" rx="8" fill={ART_COLORS.glass} />
      <Circle cx="142" cy="134" r="11" fill={ART_COLORS.stone} />
      <Path d="M124 166a18 18 0 0 1 36 0z" fill={ART_COLORS.slate} />
      <G fill="none" strokeWidth="8" strokeLinecap="round">
        <Path d="M180 128h38" stroke={ART_COLORS.brand} />
        <Path
          d="M180 150h26M124 192h94M124 218h72M124 244h84M124 270h54"
          stroke={ART_COLORS.silver}
        />
      </G>
      <StatusMark kind={mark} transform="translate(250 218) scale(1.15)" />
    </ArchFrame>
  );
}
