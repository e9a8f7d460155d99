import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";
import Text from "../text/Text";

const LABEL_HEIGHT = 26;

/**
 * Centres `children` on `coordinate`, under `label`. Without `children`, the label is centred.
 * `appearanceKey` must change whenever `children` look different.
 *
 * Android clips a marker to its layout box, so the label is in the flow, and padding of the same
 * height under `children` keeps them at the centre.
 */
export default function LabelledMarker({
  coordinate,
  label,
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
      appearanceKey={[appearanceKey, label, isDark].join(":")}
      zIndex={zIndex}
      onPress={onPress}
    >
      <View aria-hidden style={styles.marker}>
        {hasLabel && (
          <View style={[styles.label, { backgroundColor: colors.surfaceInverse }]}>
            <Text
              variant="caption"
              weight="semiBold"
              color="textInverse"
              maxScale={1.2}
              numberOfLines={1}
            >
              {label}
            </Text>
          </View>
        )}
        {children && <View style={hasLabel && styles.labelledSymbol}>{children}</View>}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: "center" },
  label: {
    height: LABEL_HEIGHT,
    maxWidth: 220,
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
  },
  labelledSymbol: { paddingTop: SPACING.tiny, paddingBottom: SPACING.tiny + LABEL_HEIGHT },
});
