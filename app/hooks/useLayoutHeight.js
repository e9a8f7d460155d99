import { useState } from "react";

/** Returns a view's height and its `onLayout` handler. A hidden view keeps its last height. */
export function useLayoutHeight() {
  const [height, setHeight] = useState(0);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height > 0) setHeight(layout.height);
  }

  return [height, handleLayout];
}
