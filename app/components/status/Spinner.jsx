import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useTheme } from "../../hooks/useTheme";

export default function Spinner({ color = "brand", ...indicatorProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t("loading")} color={colors[color]} {...indicatorProps} />;
}
