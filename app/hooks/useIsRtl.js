import { useTranslation } from "react-i18next";

export function useIsRtl() {
  return useTranslation().i18n.language === "ar";
}
