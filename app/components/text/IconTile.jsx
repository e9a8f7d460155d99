import { StyleSheet, View } from "react-native";
import { COLORS, TONES } from "../../constants/theme";
import Icon from "./Icon";

/** An icon on a tinted square or disc. `tone` is a key of TONES. */
export default function IconTile({ name, tone = "brand", size = 42, isRound }) {
  const { background, foreground } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.29) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: COLORS[background] }]}>
      <Icon
        name={name}
        size={Math.round(size * 0.48)}
        color={tone === "brand" ? "brandText" : foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
