/**
 * Calls `drawFrame` with a fraction that rises to 1 over `durationMs`; with reduced motion, only
 * with 1. Returns a function that cancels the animation.
 */
export function runAnimation(durationMs, drawFrame) {
  const isMotionReduced = matchMedia("(prefers-reduced-motion)").matches;
  const startMs = performance.now();
  let frameId;

  function drawNextFrame() {
    const fraction = isMotionReduced ? 1 : Math.min(1, (performance.now() - startMs) / durationMs);
    drawFrame(fraction);
    if (fraction < 1) frameId = requestAnimationFrame(drawNextFrame);
  }

  drawNextFrame();
  return () => cancelAnimationFrame(frameId);
}
