import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Touchable from "../buttons/Touchable";
import Row from "../layout/Row";
import Icon from "../text/Icon";
import Input from "./Input";

/** A pill-shaped search input, with a clear button while `value` is not empty. */
export default function SearchField({ value, onChangeText, style, ...inputProps }) {
  const { t } = useTranslation("places");
  const { colors } = useTheme();
  return (
    <Row gap="small" style={[styles.field, { backgroundColor: colors.panel }, style]}>
      <Icon name="search" size={19} color="textSecondary" />
      <Input
        value={value}
        onChangeText={onChangeText}
        hasWesternDigits
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== "" && (
        <Touchable
          label={t("search.clear")}
          onPress={() => onChangeText("")}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={20} color="muted" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingStart: SPACING.medium, paddingEnd: SPACING.tiny, borderRadius: RADII.pill },
  input: { flex: 1, minHeight: 48 },
  clearButton: { alignItems: "center" },
});
