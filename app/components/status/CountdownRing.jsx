import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme";
import Text from "../text/Text";

const STROKE_WIDTH = 6;

export default function CountdownRing({ remainingSeconds, totalSeconds, label, size = 72 }) {
  const { colors } = useTheme();
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    strokeWidth: STROKE_WIDTH,
  };
  const circumference = 2 * Math.PI * circle.r;
  const elapsedFraction = Math.max(0, 1 - remainingSeconds / totalSeconds);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${label}: ${remainingSeconds}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} fill="none" style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} />
        <Circle
          {...circle}
          stroke={colors.brand}
          strokeDasharray={circumference}
          strokeDashoffset={circumference * elapsedFraction}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <Text variant="figure">{remainingSeconds}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
});
