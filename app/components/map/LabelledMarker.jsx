import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";
import { hasArabicLetters } from "../../utils/text";
import Text from "../text/Text";

const LABEL_HEIGHT = 26;
const SIDE_SLOT_WIDTH = 140;

/**
 * Centres `children` on `coordinate`, with `label` on its `labelSide`: `above`, `below`, `left` or
 * `right`. Without `children`, the label is centred. `appearanceKey` must change whenever
 * `children` look different.
 *
 * Android clips a marker to its layout box, so the label is in the flow, and padding of the same
 * size opposite it keeps `children` at the centre.
 */
export default function LabelledMarker({
  coordinate,
  label,
  labelSide = "above",
  appearanceKey,
  zIndex,
  onPress,
  children,
}) {
  const { colors, isDark } = useTheme();
  const { Marker } = useServices().map;
  const hasLabel = Boolean(label);
  return (
    <Marker
      coordinate={coordinate}
      appearanceKey={[appearanceKey, label, labelSide, isDark].join(":")}
      zIndex={zIndex}
      onPress={onPress}
    >
      <View aria-hidden style={[styles.marker, hasLabel && children && styles[labelSide]]}>
        {hasLabel && (
          <View style={slotStyles[labelSide]}>
            <View style={[styles.label, { backgroundColor: colors.surfaceInverse }]}>
              <Text
                variant="tag"
                color="textInverse"
                numberOfLines={1}
                isLeftToRight={!hasArabicLetters(label)}
              >
                {label}
              </Text>
            </View>
          </View>
        )}
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: "center", gap: SPACING.tiny },
  above: { paddingBottom: LABEL_HEIGHT + SPACING.tiny },
  below: { flexDirection: "column-reverse", paddingTop: LABEL_HEIGHT + SPACING.tiny },
  left: { flexDirection: "row", paddingRight: SIDE_SLOT_WIDTH + SPACING.tiny },
  right: { flexDirection: "row-reverse", paddingLeft: SIDE_SLOT_WIDTH + SPACING.tiny },
  label: {
    height: LABEL_HEIGHT,
    maxWidth: 220,
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
  },
});

const slotStyles = StyleSheet.create({
  left: { width: SIDE_SLOT_WIDTH, alignItems: "flex-end" },
  right: { width: SIDE_SLOT_WIDTH, alignItems: "flex-start" },
});
