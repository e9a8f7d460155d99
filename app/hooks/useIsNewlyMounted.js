import { useEffect, useState } from "react";

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns true while a tap may still be the second half of the double tap that mounted the caller. */
export function useIsNewlyMounted(durationMs = DOUBLE_TAP_INTERVAL_MS) {
  const [isNewlyMounted, setIsNewlyMounted] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsNewlyMounted(false), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  return isNewlyMounted;
}
