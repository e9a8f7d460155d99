import Button from "../../../components/Button";
import { useDestructiveCommand } from "../../../hooks/useDestructiveCommand";
import { showToast } from "../../../utils/toast";

/** Sends `mutation` with `args` once the driver has confirmed `dialog`. */
export default function CancelJobButton({ mutation, args, dialog, successMessage }) {
  const cancelJob = useDestructiveCommand(mutation, {
    dialog: { icon: "close-circle", ...dialog },
    onSuccess: () => showToast("info", successMessage),
  });

  return (
    <Button
      title={dialog.confirmLabel}
      variant="dangerLink"
      isCompact
      isLoading={cancelJob.isPending}
      onPress={() => cancelJob.send(args)}
    />
  );
}
