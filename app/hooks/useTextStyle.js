import { useTranslation } from "react-i18next";
import { ARABIC_LINE_HEIGHT_RATIO, FONTS, TEXT_VARIANTS } from "../constants/theme";
import { useTheme } from "./useTheme";

function getLineHeight({ fontSize, lineHeight, isNumeric }, language) {
  if (language !== "ar" || isNumeric) return lineHeight;
  return Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO);
}

/** Returns the style of a TEXT_VARIANTS entry in the current language's or the Arabic typeface. */
export function useTextStyle(variantName, { weight, color, isArabic } = {}) {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const variant = TEXT_VARIANTS[variantName];
  const language = isArabic ? "ar" : i18n.language;
  return {
    fontFamily: FONTS[language][weight ?? variant.weight],
    fontSize: variant.fontSize,
    lineHeight: getLineHeight(variant, language),
    color: colors[color ?? variant.color ?? "text"],
  };
}
