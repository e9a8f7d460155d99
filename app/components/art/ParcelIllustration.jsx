import { G, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Landscape from "./Landscape";
import StatusMark from "./StatusMark";

const PARCEL_TRANSFORMS = [
  "translate(70 209)",
  "translate(184 221) scale(.85)",
  "translate(92 153) scale(.7)",
];

export default function ParcelIllustration() {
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
