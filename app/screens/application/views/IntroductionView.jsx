import { useTranslation } from "react-i18next";
import { useCreateApplicationMutation } from "../../../api/generated/endpoints";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Headline from "../../../components/Headline";
import Icon from "../../../components/Icon";
import IconParagraph from "../../../components/IconParagraph";
import Row from "../../../components/Row";
import Screen from "../../../components/Screen";
import Text from "../../../components/Text";
import EarningsIllustration from "../../../components/art/EarningsIllustration";
import { useCommand } from "../../../hooks/useCommand";
import { MINIMUM_AGE } from "../form/fieldValues";

const BENEFITS = [
  { name: "cash", icon: "cash", tone: "success" },
  { name: "hours", icon: "time", tone: "brand" },
  { name: "requests", icon: "cube", tone: "accent" },
];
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
      {BENEFITS.map(({ name, icon, tone }) => (
        <IconParagraph
          key={name}
          icon={icon}
          tone={tone}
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
