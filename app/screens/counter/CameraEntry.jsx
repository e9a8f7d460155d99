import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import ScanIllustration from "../../components/art/ScanIllustration";
import CounterLayout from "./CounterLayout";
import Viewfinder from "./Viewfinder";

/** The reason for the camera permission, and the viewfinder once it is granted. */
export default function CameraEntry({ storeQuery, tokenCheck, modeControl, camera }) {
  const { t } = useTranslation("counter");
  const needsPermission = camera.status === "undetermined";

  return (
    <CounterLayout
      storeQuery={storeQuery}
      footer={
        needsPermission && (
          <Button title={t("common:actions.continue")} onPress={camera.requestPermission} />
        )
      }
    >
      {modeControl}
      {needsPermission && (
        <EmptyState
          illustration={<ScanIllustration />}
          title={t("camera.reasonTitle")}
          message={t("camera.reasonMessage")}
        />
      )}
      {camera.status === "granted" && (
        <Viewfinder
          isChecking={tokenCheck.isPending}
          onScan={tokenCheck.checkToken}
          onError={camera.reportFailure}
        />
      )}
    </CounterLayout>
  );
}
