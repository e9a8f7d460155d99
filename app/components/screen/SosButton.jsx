import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SHADOWS } from "../../constants/theme";
import { useOpenSos } from "../../hooks/useOpenSos";
import Button from "../buttons/Button";

export default function SosButton({ isFloating }) {
  const { t } = useTranslation();
  const openSos = useOpenSos();
  return (
    <Button
      title={t("sos")}
      icon="shield"
      variant={isFloating ? "danger" : "dangerTint"}
      isCompact
      onPress={openSos}
      style={isFloating && styles.floating}
    />
  );
}

const styles = StyleSheet.create({
  floating: { boxShadow: SHADOWS.raised },
});
