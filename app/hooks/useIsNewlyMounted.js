import { useEffect, useState } from "react";

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns true while a tap may still be the second half of the double tap that mounted the caller. */
export function useIsNewlyMounted() {
  const [isNewlyMounted, setIsNewlyMounted] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsNewlyMounted(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isNewlyMounted;
}
