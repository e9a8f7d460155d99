import { CameraView } from "expo-camera";

export { useCameraPermissions } from "expo-camera";

const SCANNER_SETTINGS = { barcodeTypes: ["qr"] };

/**
 * Runs the back camera while mounted. `onScan` receives the text of a QR code repeatedly for as
 * long as the code is in view, and `onError` is called when the camera cannot start.
 */
export function ScannerView({ onScan, onError, style }) {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={style}
    />
  );
}
