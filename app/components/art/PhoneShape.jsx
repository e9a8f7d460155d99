import { Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";

/** A phone with a blank screen, in the centre of an ArchFrame. */
export default function PhoneShape() {
  return (
    <>
      <Rect x="115" y="66" width="120" height="240" rx="20" fill={ART_COLORS.charcoal} />
      <Rect x="123" y="74" width="104" height="224" rx="13" fill={ART_COLORS.white} />
      <Rect x="159" y="81" width="32" height="7" rx="3.5" fill={ART_COLORS.charcoal} />
    </>
  );
}
