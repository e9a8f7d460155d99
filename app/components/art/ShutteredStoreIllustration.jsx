import { Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Awning from "./Awning";
import Landscape from "./Landscape";
import StatusMark from "./StatusMark";

/** A store that has no sign yet, with its shutter down. */
export default function ShutteredStoreIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <Rect x="89" y="104" width="172" height="186" fill={ART_COLORS.wall} />
      <Rect x="82" y="96" width="186" height="13" rx="4" fill={ART_COLORS.stone} />
      <Rect
        x="130"
        y="120"
        width="90"
        height="22"
        rx="11"
        fill="none"
        stroke={ART_COLORS.stone}
        strokeWidth="4"
        strokeDasharray="9 7"
      />
      <Rect x="107" y="180" width="136" height="110" fill={ART_COLORS.glass} />
      <Path
        d="M107 208h136M107 224h136M107 240h136M107 256h136"
        stroke={ART_COLORS.window}
        strokeWidth="4"
      />
      <Rect x="161" y="269" width="28" height="7" rx="3.5" fill={ART_COLORS.slate} />
      <Awning transform="translate(80 152) scale(1.13)" />
      <Path d="M56 266q-26-20-14-44 12 8 14 22 4-24 18-30 8 30-18 52z" fill={ART_COLORS.cedar} />
      <Path d="M38 262h36l-5 28H43z" fill={ART_COLORS.roof} />
      <StatusMark kind="plus" transform="translate(262 104) scale(.85)" />
    </ArchFrame>
  );
}
