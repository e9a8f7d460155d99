import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Touchable from "../buttons/Touchable";
import Icon from "../text/Icon";

export default function ClearButton({ onPress, style }) {
  const { t } = useTranslation("places");
  return (
    <Touchable label={t("search.clear")} onPress={onPress} style={[styles.button, style]}>
      <Icon name="close-circle" size={20} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center" },
});
