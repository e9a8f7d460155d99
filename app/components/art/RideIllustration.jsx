import { G } from "react-native-svg";
import TukTukShape from "./TukTukShape";
import VillageFrame from "./VillageFrame";

export default function RideIllustration({ width }) {
  return (
    <VillageFrame width={width}>
      <G transform="translate(70 153) scale(.66)">
        <TukTukShape />
      </G>
    </VillageFrame>
  );
}
