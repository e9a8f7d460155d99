import { useCallback, useEffect, useRef } from "react";

/** Returns `isMounted()`, for a callback that can run after the calling component has unmounted. */
export function useIsMounted() {
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useCallback(() => isMountedRef.current, []);
}
