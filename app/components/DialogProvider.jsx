import { useCallback, useState } from "react";
import { ConfirmContext } from "../hooks/useConfirm";
import Dialog from "./Dialog";

/** Shows the dialogs that useConfirm requests, one at a time. */
export default function DialogProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const [currentRequest] = requests;

  const confirm = useCallback(
    (dialogProps) =>
      new Promise((resolve) => setRequests((queue) => [...queue, { dialogProps, resolve }])),
    [],
  );

  function handleAnswer(isConfirmed) {
    setRequests((queue) => queue.filter((request) => request !== currentRequest));
    currentRequest.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {currentRequest && <Dialog {...currentRequest.dialogProps} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
