import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";

export default function OwnPositionMarker({ coordinate }) {
  const { colors } = useTheme();
  const { Marker } = useServices().map;
  return (
    <Marker coordinate={coordinate} zIndex={1}>
      <View style={[styles.halo, { backgroundColor: colors.infoHalo }]}>
        <View style={[styles.dot, { borderColor: colors.white, backgroundColor: colors.info }]} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 20, borderRadius: RADII.pill },
  dot: { width: 20, height: 20, borderWidth: 3, borderRadius: RADII.pill },
});
