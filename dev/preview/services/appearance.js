import { useEffect } from "react";

/** react-native-web has no Appearance.setColorScheme, and a browser has no system bars. */
export function SystemAppearance({ theme }) {
  useEffect(() => {
    document.documentElement.style.colorScheme = theme.isDark ? "dark" : "light";
  }, [theme]);
  return null;
}
