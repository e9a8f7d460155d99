import Ionicons from "@expo/vector-icons/Ionicons";
import { useMirrorStyle } from "../../hooks/useMirrorStyle";
import { useTheme } from "../../hooks/useTheme";

const DIRECTIONAL_NAME_PATTERN = /-(back|forward)|^(send|log-out|exit)/;

/** A decorative Ionicons glyph. `color` is a key of the theme's colours. Arrows mirror in Arabic. */
export default function Icon({ name, size = 22, color = "text" }) {
  const { colors } = useTheme();
  const mirrorStyle = useMirrorStyle();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={DIRECTIONAL_NAME_PATTERN.test(name) && mirrorStyle}
    />
  );
}
