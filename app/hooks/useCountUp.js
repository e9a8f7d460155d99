import { useEffect, useEffectEvent, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

const DURATION_MS = 700;

/**
 * Returns an integer that animates from `initialValue` to `targetValue`, and then to each new
 * `targetValue`. With reduced motion it returns `targetValue`.
 */
export function useCountUp(targetValue, initialValue = targetValue) {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(initialValue);
  const getValue = useEffectEvent(() => value);

  useEffect(() => {
    const startValue = getValue();
    if (isMotionReduced || startValue === targetValue) return undefined;
    const startMs = Date.now();
    let frameId = requestAnimationFrame(updateValue);

    function updateValue() {
      const progress = Math.min(1, (Date.now() - startMs) / DURATION_MS);
      const easedProgress = 1 - (1 - progress) ** 2;
      setValue(Math.round(startValue + (targetValue - startValue) * easedProgress));
      if (progress < 1) frameId = requestAnimationFrame(updateValue);
    }

    return () => cancelAnimationFrame(frameId);
  }, [targetValue, isMotionReduced]);

  return isMotionReduced ? targetValue : value;
}
