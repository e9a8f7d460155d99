import { StyleSheet, View } from "react-native";
import { COLORS, RADII } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";

export default function OwnPositionMarker({ coordinate }) {
  const { Marker } = useServices().map;
  return (
    <Marker coordinate={coordinate} zIndex={1}>
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 20, borderRadius: RADII.pill, backgroundColor: COLORS.halo },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: COLORS.surface,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.brand,
  },
});
