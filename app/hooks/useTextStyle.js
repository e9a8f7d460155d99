import { useTranslation } from "react-i18next";
import { COLORS, FONTS, TEXT_VARIANTS } from "../constants/theme";

/** Returns the style of a TEXT_VARIANTS entry in the current language's typeface. */
export function useTextStyle(variantName, { weight, color } = {}) {
  const { i18n } = useTranslation();
  const variant = TEXT_VARIANTS[variantName];
  return {
    fontFamily: FONTS[i18n.language][weight ?? variant.weight],
    fontSize: variant.fontSize,
    lineHeight: variant.lineHeight,
    color: COLORS[color ?? variant.color ?? "text"],
  };
}
