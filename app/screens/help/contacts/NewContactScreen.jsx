import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCreateTrustedContactMutation } from "../../../api/generated/endpoints";
import { INPUT_RULES } from "../../../api/generated/inputRules";
import Button from "../../../components/buttons/Button";
import FormField from "../../../components/forms/FormField";
import PhoneField from "../../../components/forms/PhoneField";
import Screen from "../../../components/screen/Screen";
import { useCommand } from "../../../hooks/useCommand";
import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { getErrorMessage } from "../../../utils/errors";
import { navigateWhenFocused } from "../../../utils/navigation";
import { buildFieldRules } from "../../../utils/validation";

const RULES = INPUT_RULES.createTrustedContact;

export default function NewContactScreen({ navigation }) {
  const { t } = useTranslation("help");
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { name: "", phone: "" },
  });
  useDiscardConfirmation(formState.isDirty);

  const createContact = useCommand(useCreateTrustedContactMutation(), {
    onSuccess: () => navigateWhenFocused(navigation, () => navigation.popTo("TrustedContacts")),
    onError: (error) => setError("phone", { message: getErrorMessage(error) }),
  });
  const submitForm = handleSubmit((body) => createContact.send({ body }));

  return (
    <Screen
      header={{ title: t("contacts.add") }}
      footer={
        <Button
          title={t("common:actions.save")}
          isLoading={createContact.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        rules={buildFieldRules(RULES.name)}
        label={t("contacts.name")}
        placeholder={t("contacts.namePlaceholder")}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("phone")}
      />
      <PhoneField
        control={control}
        name="phone"
        rules={buildFieldRules(RULES.phone)}
        label={t("contacts.phone")}
        hint={t("contacts.phoneHint")}
        autoComplete="off"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
