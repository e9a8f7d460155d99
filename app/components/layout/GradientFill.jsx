import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { BRAND_GRADIENT } from "../../constants/theme";
import { useMirrorStyle } from "../../hooks/useMirrorStyle";

const START = { x: 0, y: 0.5 };
const END = { x: 1, y: 0.5 };

/** Fills its parent, which must be a button, with the brand gradient in reading direction. */
export default function GradientFill({ borderRadius }) {
  const mirrorStyle = useMirrorStyle();
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={START}
      end={END}
      style={[StyleSheet.absoluteFill, mirrorStyle, { borderRadius }]}
    />
  );
}
