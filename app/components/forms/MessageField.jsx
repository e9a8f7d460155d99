import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useTheme } from "../../hooks/useTheme";
import { buildFieldRules } from "../../utils/validation";
import IconButton from "../buttons/IconButton";
import Column from "../layout/Column";
import Row from "../layout/Row";
import FieldError from "./FieldError";
import Input from "./Input";

const CONTROL_HEIGHT = 52;

/** A conversation's input. `inputRules` is a field of INPUT_RULES, and `onSend` gets trimmed text. */
export default function MessageField({
  label,
  inputRules,
  value,
  isSending,
  onChangeText,
  onSend,
}) {
  const { t } = useTranslation("chat");
  const { colors } = useTheme();
  const body = value.trim();
  const validationResult = buildFieldRules(inputRules).validate(body);
  const isValid = validationResult === true;
  useDiscardConfirmation(body !== "");

  return (
    <Column gap="gap">
      {body !== "" && !isValid && <FieldError message={validationResult} />}
      <Row align="flex-end">
        <Input
          label={label}
          placeholder={label}
          multiline
          value={value}
          onChangeText={onChangeText}
          style={[
            styles.input,
            { backgroundColor: colors.panel },
            value === "" && styles.emptyInput,
          ]}
        />
        <IconButton
          icon="send"
          label={t("composer.send")}
          variant={isValid ? "primary" : "neutral"}
          size={CONTROL_HEIGHT}
          aria-busy={isSending}
          isDisabled={!isValid || isSending}
          onPress={() => onSend(body)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    maxHeight: 120,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 14,
    paddingBottom: SPACING.small,
    borderRadius: CONTROL_HEIGHT / 2,
    textAlignVertical: "top",
  },
  emptyInput: { height: CONTROL_HEIGHT },
});
