import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../constants/theme";

/** Returns the padding that keeps content clear of the home indicator or navigation bar. */
export function useBottomPadding() {
  return Math.max(useSafeAreaInsets().bottom + SPACING.small, SPACING.gutter);
}
