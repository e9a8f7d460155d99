import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useGetCounterStoreQuery } from "../../api/generated/endpoints";
import SegmentedControl from "../../components/SegmentedControl";
import CameraEntry from "./CameraEntry";
import CameraNotice from "./CameraNotice";
import ManualEntry from "./ManualEntry";
import ScanOutcome from "./ScanOutcome";
import { useCameraAccess } from "./useCameraAccess";
import { useTokenCheck } from "./useTokenCheck";

const MODES = ["camera", "manual"];

export default function ScannerScreen() {
  const { t } = useTranslation("counter");
  const storeQuery = useGetCounterStoreQuery();
  const camera = useCameraAccess();
  const tokenCheck = useTokenCheck();
  const [mode, setMode] = useState("camera");

  const isCameraUnusable = camera.status === "denied" || camera.status === "failed";
  const isManual = isCameraUnusable || mode === "manual";
  // The form stays open for an unknown token, so that a typing error can be corrected.
  const isTokenUnknown = isManual && tokenCheck.outcome?.refusal?.code === "unknown_qr_token";

  function selectMode(newMode) {
    tokenCheck.clearOutcome();
    setMode(newMode);
  }

  if (tokenCheck.outcome && !isTokenUnknown) {
    return <ScanOutcome storeQuery={storeQuery} tokenCheck={tokenCheck} />;
  }

  const modeControl = isCameraUnusable ? (
    <CameraNotice camera={camera} />
  ) : (
    <SegmentedControl
      label={t("title")}
      options={MODES.map((value) => ({ value, title: t(`modes.${value}`) }))}
      value={mode}
      onChange={selectMode}
    />
  );
  const entryProps = { storeQuery, tokenCheck, modeControl };

  return isManual ? (
    <ManualEntry {...entryProps} isTokenUnknown={isTokenUnknown} />
  ) : (
    <CameraEntry {...entryProps} camera={camera} />
  );
}
