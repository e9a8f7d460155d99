import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { useTranslation } from "react-i18next";
import { I18nManager, StyleSheet, View } from "react-native";

const DIRECTION_KEY = "appliedDirection";

export function DirectionRoot({ children }) {
  const { i18n } = useTranslation();
  return <View style={[styles.root, { direction: i18n.dir() }]}>{children}</View>;
}

/** Native gestures and transitions read the direction at launch, so a change needs a reload. */
export async function applyDirection(direction) {
  const isRtl = direction === "rtl";
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  // This also runs at launch, so a reload that has no effect must not be repeated.
  if ((await AsyncStorage.getItem(DIRECTION_KEY)) === direction) return;
  await AsyncStorage.setItem(DIRECTION_KEY, direction);
  if (I18nManager.isRTL !== isRtl) await reloadAppAsync();
}

const styles = StyleSheet.create({ root: { flex: 1 } });
