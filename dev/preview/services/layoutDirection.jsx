import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export function DirectionRoot({ children }) {
  const { i18n } = useTranslation();
  return (
    <View dir={i18n.dir()} lang={i18n.language} style={styles.root}>
      {children}
    </View>
  );
}

/** The `dir` attribute above takes effect at once, so a browser needs no reload. */
export async function applyDirection() {}

const styles = StyleSheet.create({ root: { flex: 1, overflow: "clip" } });
