import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../../components/buttons/Button";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import StepProgress from "../../../components/status/StepProgress";
import Text from "../../../components/text/Text";
import { STEP_NAMES } from "../items";

export default function StepHeading({ stepIndex }) {
  const { t } = useTranslation("application");
  const navigation = useNavigation();
  const stepName = STEP_NAMES[stepIndex];
  const progress = { currentStep: stepIndex + 1, stepCount: STEP_NAMES.length };

  return (
    <Column>
      <StepProgress {...progress} />
      <Row justify="space-between">
        <Text variant="secondary">{t("steps.progress", progress)}</Text>
        <Button
          title={t("steps.finishLater")}
          variant="link"
          isCompact
          onPress={() => navigation.popToTop()}
          style={styles.link}
        />
      </Row>
      <Text role="heading" variant="title">
        {t(`steps.${stepName}.title`)}
      </Text>
      <Text color="textSecondary">{t(`steps.${stepName}.message`)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: 0 },
});
