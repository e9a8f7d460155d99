import { useState } from "react";
import { useLayoutHeight } from "./useLayoutHeight";

// The viewport and content heights are rounded separately, so equal heights can differ by this.
const ROUNDING_TOLERANCE = 2;

/** Returns whether a ScrollView's content exceeds its height, and the props that measure it. */
export function useScrollOverflow() {
  const [viewportHeight, onLayout] = useLayoutHeight();
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = viewportHeight > 0 && contentHeight > viewportHeight + ROUNDING_TOLERANCE;
  return [
    hasOverflow,
    { onLayout, onContentSizeChange: (_width, height) => setContentHeight(height) },
  ];
}
