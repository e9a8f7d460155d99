import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useUpdateProfileMutation } from "../../api/generated/endpoints";
import { INPUT_RULES } from "../../api/generated/inputRules";
import Button from "../../components/buttons/Button";
import FormField from "../../components/forms/FormField";
import Screen from "../../components/screen/Screen";
import { useCommand } from "../../hooks/useCommand";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { selectUser } from "../../store/core/sessionSlice";
import { getErrorMessage } from "../../utils/errors";
import { navigateWhenFocused } from "../../utils/navigation";
import { buildFieldRules } from "../../utils/validation";

export default function EditNameScreen({ navigation }) {
  const { t } = useTranslation("settings");
  const { name } = useSelector(selectUser);
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { name } });
  useDiscardConfirmation(formState.isDirty);

  const updateProfile = useCommand(useUpdateProfileMutation(), {
    onSuccess: () =>
      navigateWhenFocused(navigation, () => navigation.popTo("Menu", { screen: "Settings" })),
    onError: (error) => setError("name", { message: getErrorMessage(error) }),
  });
  const submitForm = handleSubmit((body) => updateProfile.send({ body }));

  return (
    <Screen
      header={{ title: t("name.title") }}
      footer={
        <Button
          title={t("common:actions.save")}
          isLoading={updateProfile.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        rules={buildFieldRules({ ...INPUT_RULES.updateProfile.name, isRequired: true })}
        label={t("name.label")}
        hint={t("name.hint")}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
