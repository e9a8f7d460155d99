import { G } from "react-native-svg";
import TukTukShape from "./TukTukShape";
import VillageIllustration from "./VillageIllustration";

export default function RideIllustration({ width }) {
  return (
    <VillageIllustration width={width}>
      <G transform="translate(70 153) scale(.66)">
        <TukTukShape />
      </G>
    </VillageIllustration>
  );
}
