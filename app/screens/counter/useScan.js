import { useRef, useState } from "react";
import { useDispatch } from "react-redux";
import { playHaptic } from "../../services/haptics";
import { scanToken } from "../../store/counter/scanThunks";

/** `sendToken(text)` ignores calls while one is pending, and sets `outcome` to its ScanOutcome. */
export function useScan() {
  const dispatch = useDispatch();
  const [outcome, setOutcome] = useState(null);
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  async function sendToken(text) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    const newOutcome = await dispatch(scanToken(text));
    playHaptic(newOutcome.code === "collected" ? "success" : "error");
    setOutcome(newOutcome);
    setIsPending(false);
    isPendingRef.current = false;
  }

  return { outcome, isPending, sendToken, clearOutcome: () => setOutcome(null) };
}
