import { StyleSheet } from "react-native";
import { useIsRtl } from "./useIsRtl";

/** Returns the style that flips a drawing in Arabic, which layout direction alone does not do. */
export function useMirrorStyle() {
  return useIsRtl() && styles.mirrored;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
