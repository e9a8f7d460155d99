import { useTranslation } from "react-i18next";
import {
  useCreateApplicationMutation,
  useStartDriverUpdateMutation,
} from "../../../api/generated/endpoints";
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
  const startUpdate = useCommand(useStartDriverUpdateMutation());
  const { updateKind } = application;

  function startDraft() {
    if (updateKind) startUpdate.send({ body: { kind: updateKind } });
    else createApplication.send({ body: application.fields });
  }

  return (
    <ApplicationLayout
      footer={
        <Button
          title={t(updateKind ? "update.restart" : "rejected.applyAgain")}
          isLoading={createApplication.isPending || startUpdate.isPending}
          onPress={startDraft}
        />
      }
    >
      <Headline
        illustration={<ClipboardIllustration mark="cross" />}
        title={t("rejected.title")}
        message={t(updateKind ? "update.rejectedMessage" : "rejected.message")}
      />
      <Card variant="panel">
        <IconParagraph
          icon="chatbox-ellipses"
          tone="surface"
          title={t("rejected.note")}
          text={isolateText(application.rejectionNote)}
        />
      </Card>
      <SupportLink />
    </ApplicationLayout>
  );
}
