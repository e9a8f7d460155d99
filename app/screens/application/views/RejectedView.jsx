import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useCreateApplicationMutation } from "../../../api/generated/endpoints";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Headline from "../../../components/Headline";
import IconParagraph from "../../../components/IconParagraph";
import Screen from "../../../components/Screen";
import ClipboardIllustration from "../../../components/art/ClipboardIllustration";
import { useCommand } from "../../../hooks/useCommand";
import { isolateText } from "../../../utils/text";

export default function RejectedView({ application }) {
  const { t } = useTranslation("application");
  const navigation = useNavigation();
  const createApplication = useCommand(useCreateApplicationMutation());

  return (
    <Screen
      header={{ title: t("title") }}
      footer={
        <Button
          title={t("rejected.applyAgain")}
          isLoading={createApplication.isPending}
          onPress={() => createApplication.send({ body: application.fields })}
        />
      }
    >
      <Headline
        illustration={<ClipboardIllustration mark="cross" />}
        title={t("rejected.title")}
        message={t("rejected.message")}
      />
      <Card>
        <IconParagraph
          icon="chatbox-ellipses"
          title={t("rejected.note")}
          text={isolateText(application.rejectionNote)}
        />
      </Card>
      <Button
        title={t("rejected.askUs")}
        variant="link"
        isCompact
        onPress={() => navigation.navigate("NewTicket")}
      />
    </Screen>
  );
}
