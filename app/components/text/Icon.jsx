import Ionicons from "@expo/vector-icons/Ionicons";
import { COLORS } from "../../constants/theme";
import { useMirrorStyle } from "../../hooks/useMirrorStyle";

const DIRECTIONAL_NAME_PATTERN = /-(back|forward)|^(send|log-out|exit)/;

/** A decorative Ionicons glyph. `color` is a key of COLORS. Arrows mirror in Arabic. */
export default function Icon({ name, size = 22, color = "text" }) {
  const mirrorStyle = useMirrorStyle();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={COLORS[color]}
      style={DIRECTIONAL_NAME_PATTERN.test(name) && mirrorStyle}
    />
  );
}
