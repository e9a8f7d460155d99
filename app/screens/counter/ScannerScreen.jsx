import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useGetCounterStoreQuery } from "../../api/generated/endpoints";
import Button from "../../components/buttons/Button";
import SegmentedControl from "../../components/buttons/SegmentedControl";
import Banner from "../../components/status/Banner";
import QueryContent from "../../components/status/QueryContent";
import Skeleton from "../../components/status/Skeleton";
import { SIZES } from "../../constants/theme";
import { useRefetchOnReturn } from "../../hooks/useRefetchOnReturn";
import { useServices } from "../../hooks/useServices";
import { playHaptic } from "../../services/haptics";
import { selectIsForeground } from "../../store/core/connectionSlice";
import { scanToken } from "../../store/counter/counterApi";
import CameraEntry from "./CameraEntry";
import ManualEntry from "./ManualEntry";
import ScanOutcome from "./ScanOutcome";
import StoreRow from "./StoreRow";

const MODES = ["camera", "manual"];

/**
 * `status` is `undetermined`, `granted`, `denied` or `failed` (the camera did not start), and is
 * undefined until the permission has been read.
 */
function useCameraAccess() {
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

/** `sendToken(text)` ignores calls while one is pending, and sets `outcome` to its ScanOutcome. */
function useScan() {
  const dispatch = useDispatch();
  const [outcome, setOutcome] = useState(null);
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  async function sendToken(text) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    const newOutcome = await dispatch(scanToken(text));
    playHaptic(newOutcome.code === "collected" ? "success" : "error");
    setOutcome(newOutcome);
    setIsPending(false);
    isPendingRef.current = false;
  }

  return { outcome, isPending, sendToken, clearOutcome: () => setOutcome(null) };
}

function getRecoveryAction(camera, links) {
  if (camera.status === "failed") {
    return { titleKey: "common:actions.retry", onPress: camera.clearFailure };
  }
  if (camera.canAskAgain) return { titleKey: "camera.allow", onPress: camera.requestPermission };
  return { titleKey: "camera.settings", onPress: links.openAppSettings };
}

/** Shows why `camera` is unusable, with the action that restores it. */
function CameraNotice({ camera }) {
  const { t } = useTranslation("counter");
  const { titleKey, onPress } = getRecoveryAction(camera, useServices().links);
  return (
    <Banner
      icon="videocam-off"
      message={t(`camera.${camera.status}`)}
      action={<Button title={t(titleKey)} variant="surface" isCompact onPress={onPress} />}
    />
  );
}

export default function ScannerScreen() {
  const { t } = useTranslation("counter");
  const storeQuery = useGetCounterStoreQuery();
  useRefetchOnReturn(storeQuery.refetch);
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
