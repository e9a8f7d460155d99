import { randomUUID } from "expo-crypto";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage, isNetworkOrServerError } from "../utils/errors";
import { showErrorToast } from "../utils/toast";
import { useConfirm } from "./useConfirm";

/**
 * Wraps a generated mutation for a user's action: `useCommand(useCancelRideMutation())`.
 *
 * `send(args)` ignores a second tap, reports being offline at once, and offers a retry when no
 * answer arrives. The same `args` keep their Idempotency-Key until the server has answered.
 * A refusal goes to `onError`, which shows its reason in a toast by default.
 */
export function useCommand([trigger, { isLoading }], { onSuccess, onError = showErrorToast } = {}) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isSendingRef = useRef(false);
  const unansweredRequestRef = useRef(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function getIdempotencyKey(args) {
    const serializedArgs = JSON.stringify(args);
    if (unansweredRequestRef.current?.serializedArgs !== serializedArgs) {
      unansweredRequestRef.current = { serializedArgs, key: randomUUID() };
    }
    return unansweredRequestRef.current.key;
  }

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
    const { data, error } = await trigger({ ...args, "Idempotency-Key": getIdempotencyKey(args) });
    isSendingRef.current = false;

    if (error?.code === "offline") {
      showErrorToast(error);
    } else if (error && isNetworkOrServerError(error)) {
      if (!isMountedRef.current) showErrorToast(error);
      else if (await confirmRetry(error)) await send(args);
    } else {
      unansweredRequestRef.current = null;
      await (error ? onError(error, args) : onSuccess?.(data, args));
    }
  }

  return { send, isPending: isLoading };
}
