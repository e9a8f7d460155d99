import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { useServices } from "../../hooks/useServices";
import { selectIsForeground } from "../../store/core/connectionSlice";

/**
 * `status` is `undetermined`, `granted`, `denied` or `failed` (the camera did not start), and is
 * undefined until the permission has been read.
 */
export function useCameraAccess() {
  const { useCameraPermissions } = useServices().scanner;
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });
  const [hasFailed, setHasFailed] = useState(false);
  const isForeground = useSelector(selectIsForeground);

  // Read the permission on each return to the foreground: it can change in the Settings app.
  useEffect(() => {
    if (isForeground) refreshPermission();
  }, [isForeground, refreshPermission]);

  return {
    status: hasFailed ? "failed" : permission?.status,
    canAskAgain: permission?.canAskAgain,
    requestPermission,
    reportFailure: () => setHasFailed(true),
    clearFailure: () => setHasFailed(false),
  };
}
