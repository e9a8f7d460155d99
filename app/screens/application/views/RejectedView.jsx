import { useTranslation } from "react-i18next";
import { useCreateApplicationMutation } from "../../../api/generated/endpoints";
import { ClipboardIllustration } from "../../../components/art/applicationIllustrations";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Headline from "../../../components/text/Headline";
import IconParagraph from "../../../components/text/IconParagraph";
import { useCommand } from "../../../hooks/useCommand";
import { isolateText } from "../../../utils/text";
import ApplicationLayout from "./ApplicationLayout";
import SupportLink from "./SupportLink";

export default function RejectedView({ application }) {
  const { t } = useTranslation("application");
  const createApplication = useCommand(useCreateApplicationMutation());

  return (
    <ApplicationLayout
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
      <SupportLink />
    </ApplicationLayout>
  );
}
