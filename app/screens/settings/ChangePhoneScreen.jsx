import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { INPUT_RULES } from "../../api/generated/inputRules";
import Button from "../../components/buttons/Button";
import PhoneField from "../../components/forms/PhoneField";
import Screen from "../../components/screen/Screen";
import Text from "../../components/text/Text";
import { selectUser } from "../../store/core/sessionSlice";
import { navigateWhenFocused } from "../../utils/navigation";
import { normalizePhone } from "../../utils/phone";
import { buildFieldRules } from "../../utils/validation";
import { useCodeRequestForm } from "../auth/useCodeRequestForm";

export default function ChangePhoneScreen({ navigation }) {
  const { t } = useTranslation("settings");
  const user = useSelector(selectUser);
  const { control, submitForm, isPending } = useCodeRequestForm((codeRequest) =>
    navigateWhenFocused(navigation, () => navigation.navigate("ConfirmPhone", codeRequest)),
  );

  function validatePhone(text) {
    if (normalizePhone(text) === user.phone) return t("phone.unchanged");
    return buildFieldRules(INPUT_RULES.requestCode.phone).validate(text);
  }

  return (
    <Screen
      header={{ title: t("phone.title") }}
      footer={<Button title={t("auth:signIn.submit")} isLoading={isPending} onPress={submitForm} />}
    >
      <Text color="textSecondary">{t("phone.message")}</Text>
      <PhoneField
        control={control}
        name="phone"
        rules={{ validate: validatePhone }}
        label={t("phone.label")}
        hint={t("auth:signIn.message")}
        isMobileOnly
        autoFocus
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
