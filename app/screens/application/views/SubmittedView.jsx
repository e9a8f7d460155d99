import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ClipboardIllustration } from "../../../components/art/applicationIllustrations";
import Button from "../../../components/buttons/Button";
import Divider from "../../../components/layout/Divider";
import RowList from "../../../components/lists/RowList";
import Headline from "../../../components/text/Headline";
import IconParagraph from "../../../components/text/IconParagraph";
import { useServerNow } from "../../../hooks/useServerNow";
import { formatDayAndTime } from "../../../utils/dates";
import ApplicationLayout from "./ApplicationLayout";
import ApplicationSummary from "./ApplicationSummary";

export default function SubmittedView({ application }) {
  const { t } = useTranslation("application");
  const nowMs = useServerNow();
  // ApplicationSummary downloads five photos when it mounts, so mount it only on request.
  const [isSummaryShown, setIsSummaryShown] = useState(false);

  return (
    <ApplicationLayout>
      <Headline
        illustration={<ClipboardIllustration mark="clock" />}
        title={t(application.updateKind ? "update.submittedTitle" : "submitted.title")}
        message={t("submitted.message")}
      />
      <RowList>
        <IconParagraph
          icon="checkmark"
          tone="success"
          title={t("submitted.sent")}
          text={formatDayAndTime(application.submittedAt, nowMs)}
        />
        <IconParagraph
          icon="search"
          title={t("submitted.reviewTitle")}
          text={t("submitted.reviewText")}
        />
        <IconParagraph
          icon="flag"
          title={t("submitted.decisionTitle")}
          text={t("submitted.decisionText")}
        />
      </RowList>
      {isSummaryShown ? (
        <>
          <Divider />
          <ApplicationSummary application={application} fields={application.fields} />
        </>
      ) : (
        <Button
          title={t("submitted.showSummary")}
          variant="secondary"
          onPress={() => setIsSummaryShown(true)}
        />
      )}
    </ApplicationLayout>
  );
}
