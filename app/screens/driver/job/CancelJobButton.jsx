import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import { useCommand } from "../../../hooks/useCommand";
import { useConfirm } from "../../../hooks/useConfirm";
import { showToast } from "../../../utils/toast";

/** Sends `mutation` with `args` after a confirmation. `namespace` holds its `cancel` texts. */
export default function CancelJobButton({ namespace, mutation, args }) {
  const { t } = useTranslation(namespace);
  const confirm = useConfirm();
  const cancelJob = useCommand(mutation, { onSuccess: () => showToast("info", t("cancel.done")) });

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      icon: "close-circle",
      title: t("cancel.title"),
      message: t("cancel.message"),
      confirmLabel: t("cancel.action"),
      cancelLabel: t("cancel.keep"),
      isDestructive: true,
    });
    if (isConfirmed) cancelJob.send(args);
  }

  return (
    <Button
      title={t("cancel.action")}
      variant="dangerLink"
      isCompact
      isLoading={cancelJob.isPending}
      onPress={confirmCancellation}
    />
  );
}
