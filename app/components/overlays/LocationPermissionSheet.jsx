import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../../hooks/useServices";
import {
  requestLocationPermission,
  selectLocationPermission,
} from "../../store/core/locationSlice";
import { LocationIllustration } from "../art/placeIllustrations";
import Button from "../buttons/Button";
import Column from "../layout/Column";
import Text from "../text/Text";
import ModalSheet from "./ModalSheet";

/**
 * Gives the reason for the location permission, then shows the system prompt, or links to the
 * Settings app when the system will not ask again. `onGranted` receives the permission, which may
 * be approximate. Every other outcome calls `onClose`.
 */
export default function LocationPermissionSheet({ title, message, onGranted, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { links } = useServices();
  const canAsk = useSelector(selectLocationPermission)?.canAskAgain ?? true;

  async function requestPermission() {
    const permission = await dispatch(requestLocationPermission());
    if (permission.status === "granted") onGranted(permission);
    else onClose();
  }

  function openSettings() {
    links.openAppSettings();
    onClose();
  }

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={
        canAsk ? (
          <Button title={t("actions.continue")} onPress={requestPermission} />
        ) : (
          <Button title={t("actions.openSettings")} onPress={openSettings} />
        )
      }
    >
      <Column align="center">
        <LocationIllustration />
      </Column>
      <Text color="textSecondary">{message}</Text>
    </ModalSheet>
  );
}
