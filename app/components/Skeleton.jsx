import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { COLORS, RADII, SPACING } from "../constants/theme";
import Column from "./Column";
import Row from "./Row";

/** Pulsing placeholder rows for content that is loading. */
export default function Skeleton({ rowCount = 4, rowHeight = 56 }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      style={[styles.rows, pulse]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={{ height: rowHeight }}>
          <View style={styles.tile} />
          <Column gap="small" isFlexible>
            <View style={[styles.line, styles.title]} />
            <View style={[styles.line, styles.subtitle]} />
          </Column>
        </Row>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.small },
  tile: {
    height: "80%",
    aspectRatio: 1,
    borderRadius: RADII.input,
    backgroundColor: COLORS.skeleton,
  },
  line: { height: 12, borderRadius: RADII.pill, backgroundColor: COLORS.skeleton },
  title: { width: "70%" },
  subtitle: { width: "40%" },
});
