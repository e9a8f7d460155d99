/**
 * A simulated camera, because expo-camera's web scanner loads its decoder from a CDN. To hold a
 * QR code in front of it, set `cameraCode` in localStorage to the code's text.
 */
import { createPermissionHook } from "expo";
import { useEffect } from "react";
import { View } from "react-native";

const FRAME_INTERVAL_MS = 100;

/** `cameraPermission` is `undetermined`, `granted`, `denied` or `unavailable` (fails to start). */
function readSetting() {
  return localStorage.getItem("cameraPermission") ?? "undetermined";
}

async function getPermission() {
  const status = readSetting() === "unavailable" ? "granted" : readSetting();
  return { status, granted: status === "granted", canAskAgain: status === "undetermined" };
}

async function requestPermission() {
  if (readSetting() === "undetermined") localStorage.setItem("cameraPermission", "granted");
  return getPermission();
}

export const useCameraPermissions = createPermissionHook({
  getMethod: getPermission,
  requestMethod: requestPermission,
});

export function ScannerView({ onScan, onError, style }) {
  useEffect(() => {
    function processFrame() {
      const code = localStorage.getItem("cameraCode");
      if (readSetting() === "unavailable") onError();
      else if (code) onScan(code);
    }

    const timer = setInterval(processFrame, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [onScan, onError]);

  return <View testID="camera" style={style} />;
}
