import { Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Awning from "./Awning";
import Coin from "./Coin";
import Landscape from "./Landscape";

/** A market stall with an empty shelf and one parcel still to unpack. */
export default function GiftStallIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <Rect x="84" y="130" width="182" height="110" fill={ART_COLORS.wall} />
      <Path d="M84 130v110M266 130v110M84 190h96" stroke={ART_COLORS.wood} strokeWidth="7" />
      <Awning transform="translate(70 108) scale(1.25)" stripeColor={ART_COLORS.paleGold} />
      <Rect x="64" y="100" width="222" height="12" rx="6" fill={ART_COLORS.roof} />
      <Coin transform="translate(175 72)" />
      <Rect x="198" y="196" width="46" height="38" rx="3" fill={ART_COLORS.cedar} />
      <Path
        d="M221 234v-38l-13-12M221 196l13-12"
        fill="none"
        stroke={ART_COLORS.gold}
        strokeWidth="7"
        strokeLinecap="round"
      />
      <Rect x="78" y="240" width="194" height="50" fill={ART_COLORS.stone} />
      <Rect x="68" y="232" width="214" height="12" rx="4" fill={ART_COLORS.wood} />
    </ArchFrame>
  );
}
