import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage, isNetworkOrServerError } from "../utils/errors";
import { showErrorToast } from "../utils/toast";
import { useConfirm } from "./useConfirm";

/**
 * Wraps a generated mutation for a user's action: `useCommand(useRateRideMutation())`.
 *
 * `send(args)` ignores a second tap, reports being offline at once, and offers a retry when no
 * response arrives. An API error goes to `onError`, which shows it in a toast by default.
 */
export function useCommand([trigger, { isLoading }], { onSuccess, onError = showErrorToast } = {}) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isSendingRef = useRef(false);
  const pendingRequestRef = useRef(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function confirmRetry(error) {
    return confirm({
      icon: "cloud-offline",
      title: t("commandFailure.title"),
      message: getErrorMessage(error),
      confirmLabel: t("actions.retry"),
    });
  }

  async function send(args = {}) {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    // A lookup in the background can settle the stored command while this screen still offers a
    // retry, so the screen remembers the key too.
    const serializedArgs = JSON.stringify(args);
    const isRetry = pendingRequestRef.current?.serializedArgs === serializedArgs;
    const idempotencyKey = isRetry ? pendingRequestRef.current.idempotencyKey : undefined;
    const { data, error } = await trigger({ ...args, "Idempotency-Key": idempotencyKey });
    pendingRequestRef.current = { serializedArgs, idempotencyKey: error?.idempotencyKey };
    isSendingRef.current = false;

    if (error?.code === "offline") {
      showErrorToast(error);
    } else if (error && isNetworkOrServerError(error)) {
      if (!isMountedRef.current) showErrorToast(error);
      else if (await confirmRetry(error)) await send(args);
    } else if (error?.status !== 401) {
      // After a 401, endRejectedSession tells the user why the session ended.
      await (error ? onError(error, args) : onSuccess?.(data, args));
    }
  }

  return { send, isPending: isLoading };
}
