import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";

/**
 * Calls `refetch` when the user returns to the screen, or to the tab for which `isVisible` is true.
 * A drawer screen stays mounted, so `refetchOnMountOrArgChange` covers only the first visit.
 */
export function useRefetchOnReturn(refetch, isVisible = true) {
  const isShown = useIsFocused() && isVisible;
  const wasShownRef = useRef(isShown);

  useEffect(() => {
    if (isShown && !wasShownRef.current) refetch();
    wasShownRef.current = isShown;
  }, [isShown, refetch]);
}
