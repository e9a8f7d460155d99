import { useRef, useState } from "react";
import { useScanReservationMutation } from "../../api/generated/endpoints";
import { useCommand } from "../../hooks/useCommand";
import { playHaptic } from "../../services/haptics";
import { isPlausibleQrToken, normalizeQrToken } from "../../utils/qrToken";

/**
 * Sends a scanned or typed token to the server. `outcome` is `{ collection }` after a success,
 * `{ refusal }` after a refusal, and `{ unansweredToken }` when no answer arrived.
 */
export function useTokenCheck() {
  const [outcome, setOutcome] = useState(null);
  const isCheckingRef = useRef(false);

  function showCollection(collection) {
    playHaptic("success");
    setOutcome({ collection });
  }

  function showRefusal(refusal) {
    playHaptic("error");
    setOutcome({ refusal });
  }

  const scanReservation = useCommand(useScanReservationMutation(), {
    onSuccess: showCollection,
    onRefusal: showRefusal,
  });

  async function checkToken(text) {
    if (isCheckingRef.current) return;
    // A foreign QR code, which may hold a Wi-Fi password, never leaves the phone.
    if (!isPlausibleQrToken(text)) {
      showRefusal({ code: "unknown_qr_token" });
      return;
    }
    const qrToken = normalizeQrToken(text);
    const previousOutcome = outcome;
    isCheckingRef.current = true;
    await scanReservation.send({ body: { qrToken } });
    isCheckingRef.current = false;
    // An answer has replaced the previous outcome by now.
    setOutcome((current) => (current === previousOutcome ? { unansweredToken: qrToken } : current));
  }

  return {
    outcome,
    isPending: scanReservation.isPending,
    checkToken,
    clearOutcome: () => setOutcome(null),
  };
}
