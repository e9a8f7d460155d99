import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { RADII, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Column from "../layout/Column";
import Row from "../layout/Row";

function Placeholder({ style }) {
  const { colors } = useTheme();
  return <View style={[style, { backgroundColor: colors.track }]} />;
}

function TextLines() {
  return (
    <>
      <Placeholder style={[styles.line, styles.title]} />
      <Placeholder style={[styles.line, styles.subtitle]} />
    </>
  );
}

function ListItem({ height }) {
  return (
    <Row style={{ height }}>
      <Placeholder style={styles.disc} />
      <Column gap="small" isFlexible>
        <TextLines />
      </Column>
    </Row>
  );
}

function GridRow({ columnCount }) {
  return (
    <Row style={styles.gridRow}>
      {Array.from({ length: columnCount }, (_, index) => (
        <Column key={index} gap="small" isFlexible>
          <Placeholder style={styles.cover} />
          <TextLines />
        </Column>
      ))}
    </Row>
  );
}

/** Pulsing placeholder rows for content that is loading. */
export default function Skeleton({ rowCount = 4, rowHeight = 56, columnCount = 1 }) {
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
      {Array.from({ length: rowCount }, (_, index) =>
        columnCount > 1 ? (
          <GridRow key={index} columnCount={columnCount} />
        ) : (
          <ListItem key={index} height={rowHeight} />
        ),
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.small },
  disc: { height: "80%", aspectRatio: 1, borderRadius: RADII.pill },
  gridRow: { paddingBottom: SPACING.gap },
  cover: { aspectRatio: 3 / 2, borderRadius: RADII.card },
  line: { height: 12, borderRadius: RADII.pill },
  title: { width: "70%" },
  subtitle: { width: "40%" },
});
