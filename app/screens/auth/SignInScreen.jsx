import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useRequestCodeMutation } from "../../api/generated/endpoints";
import { INPUT_RULES } from "../../api/generated/inputRules";
import TukTukSide from "../../components/art/TukTukSide";
import Button from "../../components/buttons/Button";
import LanguageSwitch from "../../components/buttons/LanguageSwitch";
import Touchable from "../../components/buttons/Touchable";
import PhoneField from "../../components/forms/PhoneField";
import Column from "../../components/layout/Column";
import GradientCard from "../../components/layout/GradientCard";
import Row from "../../components/layout/Row";
import Screen from "../../components/screen/Screen";
import Text from "../../components/text/Text";
import { SPACING } from "../../constants/theme";
import { useCommand } from "../../hooks/useCommand";
import { getErrorMessage } from "../../utils/errors";
import { buildFieldRules } from "../../utils/validation";

// Below this window height (divided by the font scale), BrandBanner would push the phone field's
// error out of view.
const MIN_HEIGHT_FOR_BANNER = 580;

function BrandBanner() {
  const { t } = useTranslation("auth");
  return (
    <GradientCard style={styles.banner}>
      <Text variant="amount">{t("common:appName")}</Text>
      <Row justify="space-between" align="flex-start">
        <Text variant="button" weight="medium">
          {t("signIn.tagline")}
        </Text>
        <TukTukSide color="white" width={156} />
      </Row>
    </GradientCard>
  );
}

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation("auth");
  const { height, fontScale } = useWindowDimensions();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { phone: "" } });

  const requestCode = useCommand(useRequestCodeMutation(), {
    onSuccess: (codeRequest) => navigation.navigate("CodeEntry", codeRequest),
    onError: (error, { body }) => {
      if (error.code === "code_resend_too_soon") {
        // The server sent `phone` a code less than one resend interval ago, and it is still valid.
        const resendAfterSeconds = error.details.retryAfterSeconds;
        navigation.navigate("CodeEntry", { phone: body.phone, resendAfterSeconds });
      } else {
        setError("phone", { message: getErrorMessage(error) });
      }
    },
  });
  const submitForm = handleSubmit((body) => requestCode.send({ body }));

  return (
    <Screen
      header={{ navigationButton: "none", content: <LanguageSwitch /> }}
      footer={
        <>
          <Touchable role="link" onPress={() => navigation.navigate("PrivacyNotice")}>
            <Text variant="caption" isCentered>
              {t("signIn.consent")}{" "}
              <Text variant="caption" weight="semiBold" color="brandText">
                {t("signIn.privacyNotice")}
              </Text>
            </Text>
          </Touchable>
          <Button
            title={t("signIn.submit")}
            isLoading={requestCode.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      {height / fontScale >= MIN_HEIGHT_FOR_BANNER && <BrandBanner />}
      <Column>
        <Text role="heading" variant="title">
          {t("signIn.title")}
        </Text>
        <Text color="textSecondary">{t("signIn.message")}</Text>
      </Column>
      <PhoneField
        control={control}
        name="phone"
        rules={buildFieldRules(INPUT_RULES.requestCode.phone)}
        label={t("signIn.phoneLabel")}
        isLabelHidden
        autoComplete="tel"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: SPACING.small, paddingBottom: SPACING.small },
});
