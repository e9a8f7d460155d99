import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector, useStore } from "react-redux";
import { useChangeDriverStatusMutation } from "../../api/generated/endpoints";
import { DriverStatus } from "../../api/generated/enums";
import Touchable from "../../components/buttons/Touchable";
import Column from "../../components/layout/Column";
import LocationPermissionSheet from "../../components/overlays/LocationPermissionSheet";
import Spinner from "../../components/status/Spinner";
import Text from "../../components/text/Text";
import { RADII, SHADOWS, SPACING } from "../../constants/theme";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";
import { playSelectionHaptic } from "../../services/haptics";
import { selectIsOnline } from "../../store/core/connectionSlice";
import { refreshLocationPermission } from "../../store/core/locationSlice";
import { selectIsOnDuty, selectLocationProblem } from "../../store/driver/selectors";
import { selectIsPositionStale } from "../../store/driver/trackingSlice";
import { getLocationProblem, openSettingsForProblem } from "../../utils/locationPermission";

const STATUS_COLORS = {
  offDuty: { dot: "muted", halo: "panel" },
  waiting: { dot: "success", halo: "successFill" },
};
// For a status that STATUS_COLORS lacks: the driver is online, but cannot receive offers.
const WARNING_COLORS = { dot: "warning", halo: "warningFill", text: "warningText" };

/** A switch whose whole row is the touch target. */
function StatusSwitch({ label, title, message, status, isOn, isLoading, onPress }) {
  const { colors } = useTheme();
  const { dot, halo, text } = STATUS_COLORS[status] ?? WARNING_COLORS;
  const trackColor = isOn ? colors.successText : colors.muted;
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={message}
      aria-checked={isOn}
      aria-busy={isLoading}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.halo, { backgroundColor: colors[halo] }]}>
        <View style={[styles.dot, { backgroundColor: colors[dot] }]} />
      </View>
      <Column isFlexible>
        <Text variant="heading">{title}</Text>
        <Text variant="secondary" color={text}>
          {message}
        </Text>
      </Column>
      <View style={[styles.track, isOn && styles.activeTrack, { backgroundColor: trackColor }]}>
        <View style={[styles.thumb, { backgroundColor: colors.surface }]}>
          {isLoading && <Spinner color="textSecondary" />}
        </View>
      </View>
    </Touchable>
  );
}

function selectStatus(state) {
  if (!selectIsOnDuty(state)) return "offDuty";
  if (selectLocationProblem(state) || selectIsPositionStale(state)) return "noLocation";
  return selectIsOnline(state) ? "waiting" : "noConnection";
}

/** The online switch. Going online requires location services and the precise permission. */
export default function StatusControl() {
  const { t } = useTranslation("driver");
  const confirm = useConfirm();
  const { links } = useServices();
  const status = useSelector(selectStatus);
  const store = useStore();
  // The permission sheet is open while this is `undetermined` or `denied`.
  const [missingPermission, setMissingPermission] = useState(null);
  const changeStatus = useCommand(useChangeDriverStatusMutation(), {
    onSuccess: playSelectionHaptic,
  });
  const isOnDuty = status !== "offDuty";

  async function promptForSettings(problem) {
    const isConfirmed = await confirm({
      icon: "location",
      title: t(`location.${problem}.title`),
      message: t(`location.${problem}.message`),
      confirmLabel: t("common:actions.openSettings"),
    });
    if (isConfirmed) openSettingsForProblem(links, problem);
  }

  function goOnline(problem) {
    const needsPermission = problem === "undetermined" || problem === "denied";
    setMissingPermission(needsPermission ? problem : null);
    if (!problem) changeStatus.send({ body: { status: DriverStatus.ONLINE } });
    else if (!needsPermission) promptForSettings(problem);
  }

  // Android's quick settings can switch location on or off while the app stays in the foreground.
  async function checkLocationAndGoOnline() {
    await store.dispatch(refreshLocationPermission());
    goOnline(selectLocationProblem(store.getState()));
  }

  function goOffline() {
    changeStatus.send({ body: { status: DriverStatus.OFFLINE } });
  }

  return (
    <>
      <StatusSwitch
        label={t("status.switchLabel")}
        title={t(`status.${status}.title`)}
        message={t(`status.${status}.message`)}
        status={status}
        isOn={isOnDuty}
        isLoading={changeStatus.isPending}
        onPress={isOnDuty ? goOffline : checkLocationAndGoOnline}
      />
      {missingPermission && (
        <LocationPermissionSheet
          title={t(`location.${missingPermission}.title`)}
          message={t(`location.${missingPermission}.message`)}
          onGranted={(permission) => goOnline(getLocationProblem(permission))}
          onClose={() => setMissingPermission(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  halo: { padding: SPACING.tiny, borderRadius: RADII.pill },
  dot: { width: 12, height: 12, borderRadius: RADII.pill },
  track: {
    width: 64,
    padding: 3,
    alignItems: "flex-start",
    borderRadius: RADII.pill,
  },
  activeTrack: { alignItems: "flex-end" },
  thumb: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.thumb,
  },
});
