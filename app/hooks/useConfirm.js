import { createContext, useContext } from "react";

export const ConfirmContext = createContext(null);

/**
 * Returns `confirm({ icon, title, message, confirmLabel, cancelLabel, isDestructive })`, which
 * shows a dialog and resolves to whether the user confirmed.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
