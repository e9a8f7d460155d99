import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** An orange ring when `kind` is `start`, and a square when it is `end`. */
export default function EndpointSymbol({ kind }) {
  const { colors } = useTheme();
  const colorsByKind = {
    start: { borderColor: colors.brand, backgroundColor: colors.white },
    end: { borderColor: colors.text, backgroundColor: colors.surface },
  };
  return <View style={[styles.symbol, styles[kind], colorsByKind[kind]]} />;
}

const styles = StyleSheet.create({
  symbol: { width: 18, height: 18, borderWidth: 5 },
  start: { borderRadius: RADII.pill },
  end: { borderRadius: 5 },
});
