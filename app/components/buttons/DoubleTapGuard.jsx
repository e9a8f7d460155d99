import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Column from "../layout/Column";

const GUARD_DURATION_MS = 500;

/** Ignores taps just after mounting, because each stage's main button replaces the previous one. */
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
