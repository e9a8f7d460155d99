import { useColorScheme } from "react-native";
import { useSelector } from "react-redux";
import { THEMES } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import { ThemeContext } from "../../hooks/useTheme";
import { selectThemePreference } from "../../store/core/preferencesSlice";

/** Provides the theme that Settings selects, or the phone's when the preference is `system`. */
export default function ThemeProvider({ children }) {
  const { SystemAppearance } = useServices().appearance;
  const preference = useSelector(selectThemePreference);
  const systemScheme = useColorScheme();
  const scheme = preference === "system" ? systemScheme : preference;
  const theme = scheme === "dark" ? THEMES.dark : THEMES.light;
  return (
    <ThemeContext value={theme}>
      <SystemAppearance theme={theme} preference={preference} />
      {children}
    </ThemeContext>
  );
}
