import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../components/buttons/Button";
import Banner from "../../components/status/Banner";
import { useServices } from "../../hooks/useServices";
import { requestLocationPermission } from "../../store/core/locationSlice";
import { selectIsOnDuty, selectLocationProblem } from "../../store/driver/selectors";
import { selectIsSignalLost } from "../../store/driver/trackingSlice";
import { openSettingsForProblem } from "../../utils/locationPermission";

/** Shows why the driver's fixes are not being uploaded. It is hidden while the keyboard is open. */
export default function LocationNotice() {
  const { t } = useTranslation("driver");
  const dispatch = useDispatch();
  const { links } = useServices();
  const problem = useSelector(selectLocationProblem);
  const isOnDuty = useSelector(selectIsOnDuty);
  const isSignalLost = useSelector(selectIsSignalLost);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const canPrompt = problem === "undetermined";

  function resolveProblem() {
    if (canPrompt) dispatch(requestLocationPermission());
    else openSettingsForProblem(links, problem);
  }

  if (isKeyboardVisible) return null;
  if (isSignalLost) {
    return <Banner icon="locate" title={t("signal.title")} message={t("signal.message")} />;
  }
  if (!problem || (canPrompt && !isOnDuty)) return null;

  return (
    <Banner
      icon="location"
      message={t(`location.${problem}.title`)}
      action={
        <Button title={t("location.enable")} variant="surface" isCompact onPress={resolveProblem} />
      }
    />
  );
}
