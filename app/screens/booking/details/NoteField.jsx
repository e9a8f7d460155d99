import { useTranslation } from "react-i18next";
import { INPUT_RULES } from "../../../api/generated/inputRules";
import FormField from "../../../components/forms/FormField";
import { buildFieldRules } from "../../../utils/validation";

const RULES = buildFieldRules(INPUT_RULES.createRide.pickupNote);

/** The form field `note`, which tells the driver how to find the pickup. */
export default function NoteField(fieldProps) {
  const { t } = useTranslation("booking");
  return (
    <FormField
      name="note"
      rules={RULES}
      label={t("note.title")}
      placeholder={t("note.placeholder")}
      hint={t("note.hint")}
      multiline
      {...fieldProps}
    />
  );
}
