import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import { useServices } from "../../hooks/useServices";
import {
  requestLocationPermission,
  selectLocationPermission,
} from "../../store/core/locationSlice";

/** Says what to tell an operator without a position, and how to get one. */
export default function NoLocationBanner() {
  const { t } = useTranslation("help");
  const dispatch = useDispatch();
  const { links } = useServices();
  const { isServiceEnabled, canAskAgain } = useSelector(selectLocationPermission);

  if (!isServiceEnabled) return <Banner icon="location" message={t("sos.locationDisabled")} />;

  const action = (
    <Button
      title={t(canAskAgain ? "sos.allowLocation" : "sos.openSettings")}
      variant="surface"
      isCompact
      onPress={canAskAgain ? () => dispatch(requestLocationPermission()) : links.openAppSettings}
    />
  );
  return <Banner icon="location" message={t("sos.noPermission")} action={action} />;
}
