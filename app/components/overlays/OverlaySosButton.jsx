import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES, SPACING } from "../../constants/theme";
import SosButton from "../screen/SosButton";

/** Repeats the header's SOS button, at the same position, above a backdrop that covers it. */
export default function OverlaySosButton({ onOpen }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.corner, { top }]}>
      <SosButton isFloating onOpen={onOpen} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: "absolute",
    end: 0,
    height: SIZES.header,
    justifyContent: "center",
    paddingHorizontal: SPACING.gutter,
  },
});
