import { createContext, useCallback, useContext, useEffect, useRef } from "react";

export const ShowDialogContext = createContext(null);

/**
 * Returns `confirm({ icon, title, message, confirmLabel, cancelLabel, isDestructive })`, which
 * shows a dialog and resolves to whether the user confirmed. It resolves to false when the calling
 * component unmounts, or when the caller's previous dialog is still open. With `hasTapGuard`, the
 * double tap that opens the dialog cannot also confirm it.
 */
export function useConfirm() {
  const showDialog = useContext(ShowDialogContext);
  const unmountSignalRef = useRef(null);
  const isOpenRef = useRef(false);

  useEffect(() => {
    const controller = new AbortController();
    unmountSignalRef.current = controller.signal;
    return () => controller.abort();
  }, []);

  return useCallback(
    async (dialogProps) => {
      if (isOpenRef.current || unmountSignalRef.current.aborted) return false;
      isOpenRef.current = true;
      const isConfirmed = await showDialog(dialogProps, unmountSignalRef.current);
      isOpenRef.current = false;
      return isConfirmed;
    },
    [showDialog],
  );
}
