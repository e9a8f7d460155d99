import { useState } from "react";
import { useLayoutHeight } from "./useLayoutHeight";

// Layout rounds the two heights to pixels separately.
const TOLERANCE = 2;

/** Returns whether a ScrollView's content exceeds its height, and the props that measure it. */
export function useScrollOverflow() {
  const [viewportHeight, onLayout] = useLayoutHeight();
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = viewportHeight > 0 && contentHeight > viewportHeight + TOLERANCE;
  return [
    hasOverflow,
    { onLayout, onContentSizeChange: (_width, height) => setContentHeight(height) },
  ];
}
