import { useTranslation } from "react-i18next";
import { api } from "../../../api/generated/endpoints";
import Button from "../../../components/buttons/Button";
import { useDestructiveCommand } from "../../../hooks/useDestructiveCommand";
import { getJobCommand } from "../../../utils/jobs";
import { showToast } from "../../../utils/toast";

/** Cancels a ride before the PIN, or returns a delivery to the search before the pickup. */
export default function CancelJobButton({ job }) {
  const { t } = useTranslation("driver");
  const { type } = job;
  const { endpointName, args } = getJobCommand(job, "cancel");
  const title = t(`cancel.${type}.action`);
  const cancelJob = useDestructiveCommand(api.endpoints[endpointName].useMutation(), {
    dialog: {
      icon: "close-circle",
      title: t(`cancel.${type}.title`),
      message: t(`cancel.${type}.message`),
      confirmLabel: title,
      cancelLabel: t(`cancel.${type}.keep`),
    },
    onSuccess: () => showToast("info", t(`cancel.${type}.done`)),
  });

  return (
    <Button
      title={title}
      variant="dangerLink"
      isCompact
      isLoading={cancelJob.isPending}
      onPress={() => cancelJob.send(args)}
    />
  );
}
