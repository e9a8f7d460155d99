import { useTranslation } from "react-i18next";
import { useCreateApplicationMutation } from "../../../api/generated/endpoints";
import { EarningsIllustration } from "../../../components/art/applicationIllustrations";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Row from "../../../components/layout/Row";
import Screen from "../../../components/screen/Screen";
import Headline from "../../../components/text/Headline";
import Icon from "../../../components/text/Icon";
import IconParagraph from "../../../components/text/IconParagraph";
import Text from "../../../components/text/Text";
import { useCommand } from "../../../hooks/useCommand";
import { MINIMUM_AGE } from "../form/fieldValues";

const BENEFIT_ICONS = { cash: "cash", hours: "time", requests: "cube" };
const REQUIREMENTS = ["age", "documents", "vehicle"];

export default function IntroductionView() {
  const { t } = useTranslation("application");
  const createApplication = useCommand(useCreateApplicationMutation());

  return (
    <Screen
      footer={
        <Button
          title={t("introduction.start")}
          isLoading={createApplication.isPending}
          onPress={() => createApplication.send({ body: {} })}
        />
      }
    >
      <Headline
        illustration={<EarningsIllustration />}
        title={t("common:drawer.driveWithUs")}
        message={t("introduction.message")}
      />
      {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
        <IconParagraph
          key={name}
          icon={icon}
          title={t(`introduction.${name}.title`)}
          text={t(`introduction.${name}.text`)}
        />
      ))}
      <Card variant="panel">
        <Text role="heading" variant="label">
          {t("introduction.requirements.title")}
        </Text>
        {REQUIREMENTS.map((name) => (
          <Row key={name} gap="small">
            <Icon name="checkmark-circle" size={18} color="successText" />
            <Text variant="secondary" color="text">
              {t(`introduction.requirements.${name}`, { minimumAge: MINIMUM_AGE })}
            </Text>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}
