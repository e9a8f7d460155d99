import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { COLORS } from "../../constants/theme";

export default function Spinner({ color = "brand", ...indicatorProps }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t("loading")} color={COLORS[color]} {...indicatorProps} />;
}
