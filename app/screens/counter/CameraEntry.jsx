import { useTranslation } from "react-i18next";
import ScanIllustration from "../../components/art/ScanIllustration";
import Button from "../../components/buttons/Button";
import EmptyState from "../../components/status/EmptyState";
import CounterLayout from "./CounterLayout";
import Viewfinder from "./Viewfinder";

/**
 * Explains the camera permission while it is `undetermined`, and shows Viewfinder once `granted`.
 */
export default function CameraEntry({ heading, scan, camera }) {
  const { t } = useTranslation("counter");
  const needsPermission = camera.status === "undetermined";

  return (
    <CounterLayout
      footer={
        needsPermission && (
          <Button title={t("common:actions.continue")} onPress={camera.requestPermission} />
        )
      }
    >
      {heading}
      {needsPermission && (
        <EmptyState
          illustration={<ScanIllustration />}
          title={t("camera.reasonTitle")}
          message={t("camera.reasonMessage")}
        />
      )}
      {camera.status === "granted" && (
        <Viewfinder
          isChecking={scan.isPending}
          onScan={scan.sendToken}
          onError={camera.reportFailure}
        />
      )}
    </CounterLayout>
  );
}
