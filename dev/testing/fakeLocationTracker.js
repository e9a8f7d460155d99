export function createFakeLocationTracker() {
  let listener = null;
  return {
    startTracking: jest.fn(async (_intervalMs, onFixes) => {
      listener = onFixes;
      return true;
    }),
    stopTracking: async () => (listener = null),
    isTracking: () => listener !== null,
    /** Resolves when the app has tried to upload `fixes`. */
    reportFixes: (fixes) => listener(fixes),
  };
}
