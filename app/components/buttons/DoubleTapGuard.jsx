import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Column from "../layout/Column";

const GUARD_DURATION_MS = 500;

/**
 * Ignores taps for GUARD_DURATION_MS after mounting. Each stage's main button has the position of
 * the previous stage's, so a double tap would otherwise press both.
 */
export default function DoubleTapGuard({ children }) {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column gap="tiny" style={isBlocking && styles.blocking}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: "none" },
});
