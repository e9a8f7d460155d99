import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";
import { selectCourierDelivery, selectStoreOrder } from "../store/deliveries/selectors";
import { selectRide } from "../store/rides/ridesSlice";
import { getErrorMessage, isNetworkOrServerError } from "../utils/errors";
import { showErrorToast, showToast } from "../utils/toast";
import { useConfirm } from "./useConfirm";

/** Tells whether the job that a command's arguments name has another version in `state`. */
function hasJobChanged(previousState, state, { rideId, deliveryId }) {
  const jobId = rideId ?? deliveryId;
  return [selectRide, selectStoreOrder, selectCourierDelivery].some(
    (selectJob) => selectJob(previousState, jobId)?.version !== selectJob(state, jobId)?.version,
  );
}

/**
 * Wraps a generated mutation for a user's action: `useCommand(useRateRideMutation())`.
 *
 * `send(args)` ignores a second tap, reports being offline at once, and offers a retry when no
 * response arrives. An API error goes to `onError`, which shows it in a toast by default.
 */
export function useCommand([trigger, { isLoading }], { onSuccess, onError = showErrorToast } = {}) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const store = useStore();
  const isSendingRef = useRef(false);
  const pendingRequestRef = useRef(null);
  const stateAtUnmountRef = useRef(null);

  useEffect(() => {
    stateAtUnmountRef.current = null;
    return () => {
      stateAtUnmountRef.current = store.getState();
    };
  }, [store]);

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
    const stateAtSend = store.getState();
    const { data, error } = await trigger({ ...args, "Idempotency-Key": idempotencyKey });
    pendingRequestRef.current = { serializedArgs, idempotencyKey: error?.idempotencyKey };
    isSendingRef.current = false;

    if (error?.code === "offline") {
      showErrorToast(error);
    } else if (error && isNetworkOrServerError(error)) {
      if (!stateAtUnmountRef.current) {
        if (await confirmRetry(error)) await send(args);
      } else if (!hasJobChanged(stateAtSend, stateAtUnmountRef.current, args)) {
        // If an update of the job removed the component, the screen already shows the result.
        showToast("error", t("commandFailure.toast"));
      }
    } else if (error?.status !== 401) {
      // After a 401, endRejectedSession tells the user why the session ended.
      await (error ? onError(error, args) : onSuccess?.(data, args));
    }
  }

  return { send, isPending: isLoading };
}
