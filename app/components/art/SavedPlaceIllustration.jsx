import { Path } from "react-native-svg";
import PinShape from "./PinShape";
import VillageFrame from "./VillageFrame";

/** A pin with a heart, on the village street. */
export default function SavedPlaceIllustration() {
  return (
    <VillageFrame>
      <PinShape transform="translate(186 284) scale(.78)">
        <Path d="M0-80l-27-28a17 17 0 1 1 27-19 17 17 0 1 1 27 19z" />
      </PinShape>
    </VillageFrame>
  );
}
