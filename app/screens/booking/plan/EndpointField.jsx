import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Input from "../../../components/forms/Input";
import Row from "../../../components/layout/Row";
import Text from "../../../components/text/Text";
import { SIZES, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";
import ClearButton from "../places/ClearButton";
import { getPlaceName } from "../places/places";
import { SEARCH_INPUT_PROPS } from "../places/searchInputProps";

/** The `pickup` or `destination` input. The name of a chosen `place` is its placeholder. */
export default function EndpointField({ field, place, isActive, text, onChangeText, onActivate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef(null);
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (isActive && isScreenFocused) inputRef.current.focus();
  }, [isActive, isScreenFocused]);

  return (
    <Row gap="tiny">
      <View style={styles.field}>
        <Text variant="caption" color={isActive ? "brandText" : "textSecondary"}>
          {t(field)}
        </Text>
        <Input
          {...SEARCH_INPUT_PROPS}
          ref={inputRef}
          label={t(field)}
          variant={place || (isActive && text) ? "label" : "body"}
          value={isActive ? text : ""}
          placeholder={place ? getPlaceName(place) : t(`booking:plan.placeholders.${field}`)}
          placeholderTextColor={place && !isActive ? colors.text : colors.textSecondary}
          numberOfLines={1}
          onChangeText={onChangeText}
          onFocus={isActive ? undefined : onActivate}
          style={styles.input}
        />
      </View>
      {isActive && text !== "" && <ClearButton onPress={() => onChangeText("")} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  // The input extends over its label, so that a tap on either focuses it.
  input: { minHeight: SIZES.touchTarget, marginTop: -SPACING.medium, paddingTop: SPACING.medium },
});
