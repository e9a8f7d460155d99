import { Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import VillageIllustration from "./VillageIllustration";

/** A pin with a heart, on the village street. */
export default function SavedPlaceIllustration() {
  return (
    <VillageIllustration>
      <Path
        d="M186 284c-30-36-47-63-47-88a47 47 0 0 1 94 0c0 25-17 52-47 88z"
        fill={ART_COLORS.roof}
        stroke={ART_COLORS.white}
        strokeWidth="6"
        strokeLinejoin="round"
      />
      <Path d="M186 222l-21-22a13 13 0 1 1 21-15 13 13 0 1 1 21 15z" fill={ART_COLORS.white} />
    </VillageIllustration>
  );
}
