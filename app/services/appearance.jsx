import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { useEffect } from "react";
import { Appearance } from "react-native";

/**
 * Applies `theme` to the system bars and the native root view, and `preference` (`system`, `light`
 * or `dark`) to native controls such as the photo picker and the text selection menu.
 */
export function SystemAppearance({ theme, preference }) {
  const barStyle = theme.isDark ? "light" : "dark";

  useEffect(() => {
    Appearance.setColorScheme(preference === "system" ? "unspecified" : preference);
  }, [preference]);

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.surface);
  }, [theme]);

  return (
    <>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
    </>
  );
}
