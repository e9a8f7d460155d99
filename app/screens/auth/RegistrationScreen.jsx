import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useRegisterUserMutation } from "../../api/generated/endpoints";
import { INPUT_RULES } from "../../api/generated/inputRules";
import { WelcomeIllustration } from "../../components/art/accountIllustrations";
import Button from "../../components/buttons/Button";
import FormField from "../../components/forms/FormField";
import Screen from "../../components/screen/Screen";
import Headline from "../../components/text/Headline";
import { useCommand } from "../../hooks/useCommand";
import { selectLinkedInviteCode } from "../../store/core/invitationSlice";
import { signOut } from "../../store/core/sessionThunks";
import { getErrorMessage } from "../../utils/errors";
import { buildFieldRules } from "../../utils/validation";

const INVITE_CODES = /\b[2-9A-HJ-NP-Z]{6}\b/g;

/** Reduces a pasted invitation message to its code, and returns other `text` unchanged. */
function extractInviteCode(text) {
  return text.match(INVITE_CODES)?.at(-1) ?? text;
}

export default function RegistrationScreen() {
  const { t } = useTranslation("auth");
  const dispatch = useDispatch();
  const linkedInviteCode = useSelector(selectLinkedInviteCode);
  const { control, handleSubmit, setError, setFocus, setValue } = useForm({
    defaultValues: { name: "", inviteCode: "" },
  });

  useEffect(() => {
    setValue("inviteCode", linkedInviteCode);
  }, [linkedInviteCode, setValue]);

  const registerUser = useCommand(useRegisterUserMutation(), {
    onError: (error) => {
      const fieldName = error.code === "unknown_invite_code" ? "inviteCode" : "name";
      setError(fieldName, { message: getErrorMessage(error) });
    },
  });
  const submitForm = handleSubmit((body) => registerUser.send({ body }));

  return (
    <Screen
      header={{ onNavigate: () => dispatch(signOut()) }}
      footer={
        <Button
          title={t("registration.submit")}
          isLoading={registerUser.isPending}
          onPress={submitForm}
        />
      }
    >
      <Headline
        illustration={<WelcomeIllustration />}
        title={t("registration.title")}
        message={t("registration.message")}
        gap="tiny"
      />
      <FormField
        control={control}
        name="name"
        rules={buildFieldRules(INPUT_RULES.registerUser.name)}
        label={t("registration.nameLabel")}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("inviteCode")}
      />
      <FormField
        control={control}
        name="inviteCode"
        rules={buildFieldRules(INPUT_RULES.registerUser.inviteCode)}
        label={t("registration.inviteLabel")}
        hint={t("registration.inviteHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        isLeftToRight
        onChangeText={(text) =>
          setValue("inviteCode", extractInviteCode(text), { shouldValidate: true })
        }
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
