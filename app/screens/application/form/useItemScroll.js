import { useEffect, useRef, useState } from "react";

// The space above the item, for the toast that reports its error.
const TOAST_CLEARANCE = 80;

/**
 * Scrolls to an invalid item that cannot take the focus, such as a photo. Pass `layoutRefs` to
 * ApplicationLayout, and `getItemRef(name)` as the `ref` of each item's view.
 */
export function useItemScroll() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const targetRef = useRef(null);
  // An object, so that a second request for the same name scrolls again.
  const [target, setTarget] = useState(null);

  // This is an effect, because the item may be on a step that is not rendered yet.
  useEffect(() => {
    targetRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - TOAST_CLEARANCE) }),
    );
  }, [target]);

  return {
    layoutRefs: { scrollRef, contentRef },
    getItemRef: (name) => (name === target?.name ? targetRef : undefined),
    scrollToItem: (name) => setTarget({ name }),
  };
}
