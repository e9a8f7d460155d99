import { useState } from "react";

/** Returns a view's height and its `onLayout` handler. A hidden view keeps its last height. */
export function useLayoutHeight(initialHeight = 0) {
  const [height, setHeight] = useState(initialHeight);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height > 0) setHeight(layout.height);
  }

  return [height, handleLayout];
}
