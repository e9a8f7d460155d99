import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import TukTukSide from "../../components/art/TukTukSide";
import GradientCard from "../../components/layout/GradientCard";
import Row from "../../components/layout/Row";
import Text from "../../components/text/Text";
import { SPACING } from "../../constants/theme";

export default function BrandBanner() {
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

const styles = StyleSheet.create({
  banner: { marginVertical: SPACING.small, paddingBottom: SPACING.small },
});
