import { Circle, G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import TukTukShape from "./TukTukShape";

/** A padlock beside a parked tuk-tuk. */
export default function LockedIllustration({ width }) {
  return (
    <ArchFrame width={width}>
      <Landscape />
      <G transform="translate(14 181) scale(.52)">
        <TukTukShape color="white" />
      </G>
      <Path
        d="M218 186v-34a33 33 0 0 1 66 0v34"
        fill="none"
        stroke={ART_COLORS.slate}
        strokeWidth="15"
      />
      <Rect x="190" y="180" width="122" height="108" rx="18" fill={ART_COLORS.roof} />
      <Circle cx="251" cy="224" r="14" fill={ART_COLORS.white} />
      <Path d="M251 230v26" stroke={ART_COLORS.white} strokeWidth="12" strokeLinecap="round" />
    </ArchFrame>
  );
}
