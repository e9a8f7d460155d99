import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSetStorePhoneMutation } from "../../../api/generated/endpoints";
import { INPUT_RULES } from "../../../api/generated/inputRules";
import Button from "../../../components/buttons/Button";
import PhoneField from "../../../components/forms/PhoneField";
import Screen from "../../../components/screen/Screen";
import IconParagraph from "../../../components/text/IconParagraph";
import { useCommand } from "../../../hooks/useCommand";
import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { navigateWhenFocused } from "../../../utils/navigation";
import { formatPhone } from "../../../utils/phone";
import { showErrorToast } from "../../../utils/toast";
import { buildFieldRules } from "../../../utils/validation";

/** Edits the public phone number of the `branch` route param. */
export default function BranchPhoneScreen({ navigation, route }) {
  const { t } = useTranslation("orders");
  const { branch } = route.params;
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { phone: branch.phone ? formatPhone(branch.phone) : "" },
  });
  useDiscardConfirmation(formState.isDirty);
  const savePhone = useCommand(useSetStorePhoneMutation(), {
    onSuccess: () =>
      navigateWhenFocused(navigation, () =>
        navigation.popTo("NewOrder", undefined, { merge: true }),
      ),
    onError: (error) =>
      error.code === "invalid_phone"
        ? setError("phone", { message: t("form.phoneInvalid") }, { shouldFocus: true })
        : showErrorToast(error),
  });

  return (
    <Screen
      header={{ title: t("branchPhone.title") }}
      footer={
        <Button
          title={t("branchPhone.save")}
          isLoading={savePhone.isPending}
          onPress={handleSubmit((body) => savePhone.send({ storeId: branch.id, body }))}
        />
      }
    >
      <IconParagraph icon="storefront" title={branch.name} text={t("branchPhone.message")} />
      <PhoneField
        control={control}
        name="phone"
        rules={buildFieldRules({ maxLength: INPUT_RULES.setStorePhone.phone.maxLength })}
        label={t("branchPhone.label")}
        autoFocus
      />
    </Screen>
  );
}
