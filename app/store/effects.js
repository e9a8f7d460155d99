/**
 * Returns a listener effect that runs one `runTask(listenerApi)` at a time. Actions that arrive
 * during a run cause one more run after it.
 */
export function createExclusiveEffect(runTask) {
  let isRunning = false;
  let isRunRequested = false;
  return async (_action, listenerApi) => {
    isRunRequested = true;
    if (isRunning) return;
    isRunning = true;
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await runTask(listenerApi);
      }
    } finally {
      isRunning = false;
    }
  };
}
