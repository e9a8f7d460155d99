import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../utils/errors";
import { NoSignalIllustration } from "../art/supportIllustrations";
import Button from "../buttons/Button";
import Banner from "./Banner";
import EmptyState from "./EmptyState";

/** A failed load with a retry button. `isCompact` fits it into one section of a screen. */
export default function ErrorState({ error, onRetry, isCompact }) {
  const { t } = useTranslation();
  const title = t(error.code === "offline" ? "loadFailure.offlineTitle" : "loadFailure.title");
  if (isCompact) {
    const action = (
      <Button title={t("actions.retry")} variant="surface" isCompact onPress={onRetry} />
    );
    return <Banner icon="cloud-offline" tone="neutral" message={title} action={action} />;
  }
  return (
    <EmptyState
      illustration={<NoSignalIllustration />}
      title={title}
      message={getErrorMessage(error)}
    >
      <Button
        title={t("actions.retry")}
        icon="refresh"
        variant="secondary"
        isCompact
        onPress={onRetry}
      />
    </EmptyState>
  );
}
