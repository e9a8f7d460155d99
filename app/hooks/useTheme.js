import { createContext, useContext } from "react";
import { THEMES } from "../constants/theme";

export const ThemeContext = createContext(THEMES.light);

/** Returns the active entry of THEMES: `{ colors, isDark }`. */
export function useTheme() {
  return useContext(ThemeContext);
}
