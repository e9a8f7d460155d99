import { useWindowDimensions } from "react-native";
import { calculateWindowSizes } from "../constants/theme";

/** Returns the theme's window-relative sizes, and re-renders when the window is resized. */
export function useWindowSizes() {
  // The hooks of react-native-responsive-dimensions call an API that React Native has removed.
  const { fontScale } = useWindowDimensions();
  return calculateWindowSizes(fontScale);
}
