import { useEffect, useState } from "react";
import { reportError } from "../api/errorReports";
import { signOut } from "./core/sessionThunks";
import { createRuntime } from "./runtime";

/** Runs a runtime while mounted. `status` is `starting`, `running` or `failed`. */
export function useRuntime(services) {
  const [runtime, setRuntime] = useState(() => createRuntime(services));
  const [status, setStatus] = useState("starting");
  const [hasRestarted, setHasRestarted] = useState(false);

  useEffect(() => {
    runtime.start().then(
      () => setStatus("running"),
      (error) => {
        console.error(error);
        reportError(services.apiUrl, error);
        setStatus("failed");
      },
    );
    return runtime.stop;
  }, [runtime, services.apiUrl]);

  function restartRuntime() {
    setStatus("starting");
    setHasRestarted(true);
    setRuntime(createRuntime(services));
  }

  function restartSignedOut() {
    return runtime.store.dispatch(signOut()).finally(restartRuntime);
  }

  return { store: runtime.store, status, hasRestarted, restartRuntime, restartSignedOut };
}
