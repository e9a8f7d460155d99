import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Column from "../layout/Column";
import EndpointSymbol from "./EndpointSymbol";

/** The two endpoint symbols and the line between them, drawn beside a trip's two inputs. */
export default function TripConnector() {
  const { colors } = useTheme();
  return (
    <Column gap="tiny" align="center" style={styles.connector}>
      <EndpointSymbol kind="start" />
      <View style={[styles.line, { backgroundColor: colors.borderStrong }]} />
      <EndpointSymbol kind="end" />
    </Column>
  );
}

const styles = StyleSheet.create({
  connector: { alignSelf: "stretch", paddingVertical: SPACING.gap },
  line: { flex: 1, width: 2, borderRadius: RADII.pill },
});
