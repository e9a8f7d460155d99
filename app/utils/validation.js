import { i18n } from "../locales/i18n";
import { hasVisibleCharacters } from "./text";

/** Converts one field of the generated INPUT_RULES to react-hook-form rules. */
export function buildFieldRules({ isRequired, maxLength }) {
  return {
    validate: (value) => {
      const characterCount = [...value.trim()].length;
      if (isRequired && !hasVisibleCharacters(value)) return i18n.t("validation.required");
      if (characterCount > maxLength) return i18n.t("validation.maxLength", { maxLength });
      return true;
    },
  };
}
