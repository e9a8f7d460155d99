import { StyleSheet, View } from "react-native";
import { COLORS, RADII, SPACING } from "../../constants/theme";

const DOT_COUNT = 5;

/** The ring, dots and square drawn beside a trip's two addresses. */
export default function TripConnector() {
  return (
    <View style={styles.connector}>
      <View style={styles.start} />
      {Array.from({ length: DOT_COUNT }, (_, index) => (
        <View key={index} style={styles.dot} />
      ))}
      <View style={styles.end} />
    </View>
  );
}

const styles = StyleSheet.create({
  connector: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: SPACING.medium,
  },
  start: {
    width: 12,
    height: 12,
    borderWidth: 3,
    borderColor: COLORS.brand,
    borderRadius: RADII.pill,
  },
  dot: { width: 2, height: 2, backgroundColor: COLORS.muted },
  end: { width: 12, height: 12, borderRadius: 3, backgroundColor: COLORS.text },
});
