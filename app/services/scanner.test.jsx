import { render } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { ScannerView } from "./scanner";

jest.mock("expo-camera", () => ({ CameraView: jest.fn(() => null) }));

function renderCamera(scannerProps) {
  render(<ScannerView {...scannerProps} />);
  return CameraView.mock.lastCall[0];
}

test("the back camera looks for QR codes only", () => {
  expect(renderCamera()).toMatchObject({
    facing: "back",
    barcodeScannerSettings: { barcodeTypes: ["qr"] },
  });
});

test("onScan receives the text of a detected code", () => {
  const onScan = jest.fn();

  renderCamera({ onScan }).onBarcodeScanned({ type: "qr", data: "7KQ4M9XD2HTW" });

  expect(onScan).toHaveBeenCalledWith("7KQ4M9XD2HTW");
});

test("onError is called when the camera cannot start", () => {
  const onError = jest.fn();

  renderCamera({ onError }).onMountError({ message: "Camera is in use" });

  expect(onError).toHaveBeenCalledTimes(1);
});
