import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";
import { COLORS } from "../constants/theme";
import { useIsRtl } from "../hooks/useIsRtl";

const DIRECTIONAL_NAME = /-(back|forward)|^(send|log-out|exit)/;

/** A decorative Ionicons glyph. `color` is a key of COLORS. Arrows mirror in Arabic. */
export default function Icon({ name, size = 22, color = "text" }) {
  const isMirrored = useIsRtl() && DIRECTIONAL_NAME.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={COLORS[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
