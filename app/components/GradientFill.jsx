import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { BRAND_GRADIENT } from "../constants/theme";

const START = { x: 0, y: 0.5 };
const END = { x: 1, y: 0.5 };

/** Paints its parent's background with the brand gradient. */
export default function GradientFill({ borderRadius }) {
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={START}
      end={END}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
