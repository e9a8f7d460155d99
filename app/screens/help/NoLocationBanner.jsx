import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../components/buttons/Button";
import Banner from "../../components/status/Banner";
import { useServices } from "../../hooks/useServices";
import {
  requestLocationPermission,
  selectLocationPermission,
} from "../../store/core/locationSlice";

/** Shown when location is disabled or not permitted, with the action that enables it. */
export default function NoLocationBanner() {
  const { t } = useTranslation("help");
  const dispatch = useDispatch();
  const { links } = useServices();
  const { isServiceEnabled, canAskAgain } = useSelector(selectLocationPermission);

  function enableLocation() {
    if (!isServiceEnabled) links.openLocationSettings();
    else if (canAskAgain) dispatch(requestLocationPermission());
    else links.openAppSettings();
  }

  const buttonTitle = t(isServiceEnabled && canAskAgain ? "sos.allowLocation" : "sos.openSettings");
  return (
    <Banner
      icon="location"
      message={t(isServiceEnabled ? "sos.noPermission" : "sos.locationDisabled")}
      action={<Button title={buttonTitle} variant="surface" isCompact onPress={enableLocation} />}
    />
  );
}
