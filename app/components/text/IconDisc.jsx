import { StyleSheet, View } from "react-native";
import { RADII, SIZES, TONES } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Icon from "./Icon";

/** An icon on a disc. `tone` is a key of TONES, and stays neutral unless it shows a status. */
export default function IconDisc({ name, tone = "neutral", size = SIZES.touchTarget }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={name} size={Math.round(size * 0.45)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
