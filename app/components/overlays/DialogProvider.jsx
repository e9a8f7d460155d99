import { useCallback, useState } from "react";
import { ShowDialogContext } from "../../hooks/useConfirm";
import Dialog from "./Dialog";

/** Shows the dialogs that useConfirm requests, one at a time. */
export default function DialogProvider({ children }) {
  const [dialogs, setDialogs] = useState([]);
  const [currentDialog] = dialogs;

  const showDialog = useCallback(
    (dialogProps, abortSignal) =>
      new Promise((resolve) => {
        const dialog = { ...dialogProps, onAnswer: closeDialog };

        function closeDialog(isConfirmed) {
          setDialogs((queue) => queue.filter((queuedDialog) => queuedDialog !== dialog));
          resolve(isConfirmed);
        }

        abortSignal.addEventListener("abort", () => closeDialog(false));
        setDialogs((queue) => [...queue, dialog]);
      }),
    [],
  );

  return (
    <ShowDialogContext value={showDialog}>
      {children}
      {currentDialog && <Dialog {...currentDialog} />}
    </ShowDialogContext>
  );
}
