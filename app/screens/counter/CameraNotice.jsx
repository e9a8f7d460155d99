import { useTranslation } from "react-i18next";
import Button from "../../components/buttons/Button";
import Banner from "../../components/status/Banner";
import { useServices } from "../../hooks/useServices";

function getRecoveryAction(camera, links) {
  if (camera.status === "failed") {
    return { titleKey: "common:actions.retry", onPress: camera.clearFailure };
  }
  if (camera.canAskAgain) return { titleKey: "camera.allow", onPress: camera.requestPermission };
  return { titleKey: "camera.settings", onPress: links.openAppSettings };
}

/** Shows why `camera` is unusable, with the action that restores it. */
export default function CameraNotice({ camera }) {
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
