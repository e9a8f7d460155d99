import { StyleSheet } from "react-native";
import { useIsNewlyMounted } from "../../hooks/useIsNewlyMounted";
import Column from "../layout/Column";

/**
 * Ignores taps just after mounting. Each stage's main button has the position of the previous
 * stage's, so a double tap would otherwise press both.
 */
export default function DoubleTapGuard({ durationMs, children }) {
  const isBlocking = useIsNewlyMounted(durationMs);
  return (
    <Column gap="tiny" style={isBlocking && styles.blocking}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: "none" },
});
