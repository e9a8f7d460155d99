import { useTranslation } from "react-i18next";
import { api } from "../../../api/generated/endpoints";
import Button from "../../../components/buttons/Button";
import { useDestructiveCommand } from "../../../hooks/useDestructiveCommand";
import { getJobCommand } from "../../../utils/jobs";
import { showToast } from "../../../utils/toast";

/** Returns a delivery to the search before the pickup. */
export default function CancelJobButton({ job }) {
  const { t } = useTranslation("driver");
  const { endpointName, args } = getJobCommand(job, "cancel");
  const title = t("cancel.delivery.action");
  const cancelJob = useDestructiveCommand(api.endpoints[endpointName].useMutation(), {
    dialog: {
      icon: "close-circle",
      title: t("cancel.delivery.title"),
      message: t("cancel.delivery.message"),
      confirmLabel: title,
      cancelLabel: t("cancel.delivery.keep"),
    },
    onSuccess: () => showToast("info", t("cancel.delivery.done")),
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
