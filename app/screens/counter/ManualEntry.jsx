import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GiftCodeIllustration } from "../../components/art/storeIllustrations";
import Button from "../../components/buttons/Button";
import FormField from "../../components/forms/FormField";
import Column from "../../components/layout/Column";
import Text from "../../components/text/Text";
import { hasQrTokenLength, QR_TOKEN_LENGTH } from "../../utils/qrToken";
import CounterLayout from "./CounterLayout";

export default function ManualEntry({ heading, scan, isTokenUnknown }) {
  const { t } = useTranslation("counter");
  const { control, handleSubmit } = useForm({ defaultValues: { qrToken: "" } });
  const submitForm = handleSubmit(({ qrToken }) => scan.sendToken(qrToken));

  return (
    <CounterLayout
      footer={<Button title={t("manual.submit")} isLoading={scan.isPending} onPress={submitForm} />}
    >
      {heading}
      <FormField
        control={control}
        name="qrToken"
        rules={{
          validate: (text) =>
            hasQrTokenLength(text) || t("manual.wrongLength", { length: QR_TOKEN_LENGTH }),
          onChange: scan.clearOutcome,
        }}
        {...(isTokenUnknown && { error: t("manual.unknown") })}
        label={t("manual.label")}
        placeholder="XXXX-XXXX-XXXX"
        variant="heading"
        weight="medium"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        isLeftToRight
        onSubmitEditing={submitForm}
      />
      <Column gap="small" align="center" style={styles.hint}>
        <GiftCodeIllustration />
        <Text variant="secondary" isCentered>
          {t("manual.hint")}
        </Text>
      </Column>
    </CounterLayout>
  );
}

const styles = StyleSheet.create({
  hint: { flexGrow: 1, justifyContent: "center" },
});
