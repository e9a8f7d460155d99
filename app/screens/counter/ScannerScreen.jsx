import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useGetCounterStoreQuery } from "../../api/generated/endpoints";
import SegmentedControl from "../../components/buttons/SegmentedControl";
import QueryContent from "../../components/status/QueryContent";
import Skeleton from "../../components/status/Skeleton";
import { SIZES } from "../../constants/theme";
import CameraEntry from "./CameraEntry";
import CameraNotice from "./CameraNotice";
import ManualEntry from "./ManualEntry";
import ScanOutcome from "./ScanOutcome";
import StoreRow from "./StoreRow";
import { useCameraAccess } from "./useCameraAccess";
import { useScan } from "./useScan";

const MODES = ["camera", "manual"];

export default function ScannerScreen() {
  const { t } = useTranslation("counter");
  const storeQuery = useGetCounterStoreQuery();
  const camera = useCameraAccess();
  const scan = useScan();
  const [mode, setMode] = useState("camera");

  const isCameraUnusable = camera.status === "denied" || camera.status === "failed";
  const isManual = isCameraUnusable || mode === "manual";
  // The form stays open for an unknown token, so that a typing error can be corrected.
  const isTokenUnknown = isManual && scan.outcome?.code === "unknown_qr_token";

  function selectMode(newMode) {
    scan.clearOutcome();
    setMode(newMode);
  }

  if (scan.outcome && !isTokenUnknown) return <ScanOutcome scan={scan} />;

  const heading = (
    <>
      <QueryContent
        query={storeQuery}
        skeleton={<Skeleton rowCount={1} rowHeight={SIZES.touchTarget} />}
        isCompact
      >
        {(store) => <StoreRow store={store} />}
      </QueryContent>
      {isCameraUnusable ? (
        <CameraNotice camera={camera} />
      ) : (
        <SegmentedControl
          label={t("title")}
          options={MODES.map((value) => ({ value, title: t(`modes.${value}`) }))}
          value={mode}
          onChange={selectMode}
        />
      )}
    </>
  );

  return isManual ? (
    <ManualEntry heading={heading} scan={scan} isTokenUnknown={isTokenUnknown} />
  ) : (
    <CameraEntry heading={heading} scan={scan} camera={camera} />
  );
}
