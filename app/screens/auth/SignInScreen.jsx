import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Svg } from "react-native-svg";
import { INPUT_RULES } from "../../api/generated/inputRules";
import Landscape from "../../components/art/Landscape";
import TukTukSide from "../../components/art/TukTukSide";
import Button from "../../components/buttons/Button";
import LanguageSwitch from "../../components/buttons/LanguageSwitch";
import Touchable from "../../components/buttons/Touchable";
import PhoneField from "../../components/forms/PhoneField";
import Column from "../../components/layout/Column";
import Screen from "../../components/screen/Screen";
import Text from "../../components/text/Text";
import { RADII, SPACING } from "../../constants/theme";
import { useMirrorStyle } from "../../hooks/useMirrorStyle";
import { useTheme } from "../../hooks/useTheme";
import { buildFieldRules } from "../../utils/validation";
import { useCodeRequestForm } from "./useCodeRequestForm";

// Below this window height (divided by the font scale), BrandBanner would push the phone field's
// error out of view.
const MIN_HEIGHT_FOR_BANNER = 580;

function BrandBanner() {
  const { t } = useTranslation("auth");
  const { colors } = useTheme();
  const mirrorStyle = useMirrorStyle();
  return (
    <View style={[styles.banner, { backgroundColor: colors.artSky }]}>
      <View aria-hidden style={[styles.landscape, mirrorStyle]}>
        <Svg width="100%" height="100%" viewBox="0 110 350 150" preserveAspectRatio="none">
          <Landscape />
        </Svg>
      </View>
      <Text variant="amount">{t("common:appName")}</Text>
      <Text weight="medium">{t("signIn.tagline")}</Text>
      <Column align="flex-end">
        <TukTukSide width={148} />
      </Column>
    </View>
  );
}

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation("auth");
  const { height, fontScale } = useWindowDimensions();
  const { control, submitForm, isPending } = useCodeRequestForm((codeRequest) =>
    navigation.navigate("CodeEntry", codeRequest),
  );

  return (
    <Screen
      header={{ navigationButton: "none", content: <LanguageSwitch /> }}
      footer={
        <>
          <Touchable role="link" onPress={() => navigation.navigate("PrivacyNotice")}>
            <Text variant="caption" isCentered>
              {t("signIn.consent")}{" "}
              <Text variant="caption" weight="medium" color="brandText">
                {t("signIn.privacyNotice")}
              </Text>
            </Text>
          </Touchable>
          <Button title={t("signIn.submit")} isLoading={isPending} onPress={submitForm} />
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
        isMobileOnly
        autoComplete="tel"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginVertical: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.tiny,
    borderRadius: RADII.banner,
    overflow: "hidden",
  },
  landscape: { position: "absolute", start: 0, end: 0, bottom: 0, height: "72%" },
});
