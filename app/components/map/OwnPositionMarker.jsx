import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import LabelledMarker from "./LabelledMarker";

export default function OwnPositionMarker({ coordinate, label }) {
  const { colors } = useTheme();
  return (
    <LabelledMarker coordinate={coordinate} label={label} zIndex={3}>
      <View style={[styles.halo, { backgroundColor: colors.infoHalo }]}>
        <View style={[styles.dot, { borderColor: colors.white, backgroundColor: colors.info }]} />
      </View>
    </LabelledMarker>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 16, borderRadius: RADII.pill },
  dot: { width: 20, height: 20, borderWidth: 3, borderRadius: RADII.pill },
});
