import { reportError, sendStoredErrorReport, storeErrorReport } from "./errorReports";

/** Reports the errors that no error boundary catches to the server at `apiUrl`. */
export function startErrorReporting(apiUrl) {
  const { ErrorUtils, HermesInternal } = globalThis;
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    // defaultHandler ends the process after a fatal error, whose report the next launch sends.
    await storeErrorReport(error);
    defaultHandler(error, isFatal);
    if (!isFatal) await sendStoredErrorReport(apiUrl);
  });
  // React Native tracks unhandled rejections only in development.
  HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(apiUrl, error),
  });
  return sendStoredErrorReport(apiUrl);
}
