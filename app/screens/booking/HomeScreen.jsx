import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { Role } from "../../api/generated/enums";
import TukTukSide from "../../components/art/TukTukSide";
import Button from "../../components/buttons/Button";
import Touchable from "../../components/buttons/Touchable";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import DriverMarker from "../../components/map/DriverMarker";
import LabelledMarker from "../../components/map/LabelledMarker";
import LocationPermissionSheet from "../../components/overlays/LocationPermissionSheet";
import { useCurrentLocation } from "../../components/places/useCurrentLocation";
import MapScreen from "../../components/screen/MapScreen";
import Banner from "../../components/status/Banner";
import BookingPauseNotice from "../../components/status/BookingPauseNotice";
import UnreadBadge from "../../components/status/UnreadBadge";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import { RADII, SHADOWS, SIZES, SPACING } from "../../constants/theme";
import { useConfig } from "../../hooks/useConfig";
import { useCountUp } from "../../hooks/useCountUp";
import { useServerNow } from "../../hooks/useServerNow";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";
import { selectIsOnline } from "../../store/core/connectionSlice";
import { selectLocationPermission } from "../../store/core/locationSlice";
import { selectUser } from "../../store/core/sessionSlice";
import { selectActiveRide } from "../../store/rides/ridesSlice";
import { getHourOfDay } from "../../utils/dates";
import { formatDuration, formatNumber, formatPoints, getLocalizedText } from "../../utils/format";
import { getFirstName, joinDetails, truncateText } from "../../utils/text";
import RideEndpoints from "../ride/RideEndpoints";
import RideRoute from "../ride/RideRoute";
import { useStageText } from "../ride/live/useStageText";
import { getMapFocus } from "../ride/mapFocus";
import BookingShortcuts from "./BookingShortcuts";
import DriverMarkers from "./drivers/DriverMarkers";
import { calculateDriverBounds } from "./drivers/nearbyDrivers";
import { useNearbyDrivers } from "./drivers/useNearbyDrivers";

// A longer pickup name would push the driver's ETA out of the marker's label.
const MAX_PICKUP_NAME_LENGTH = 20;

function OwnPositionMarker({ coordinate, label }) {
  const { colors } = useTheme();
  return (
    <LabelledMarker coordinate={coordinate} label={label} zIndex={3}>
      <View style={[styles.halo, { backgroundColor: colors.infoHalo }]}>
        <View style={[styles.dot, { borderColor: colors.white, backgroundColor: colors.info }]} />
      </View>
    </LabelledMarker>
  );
}

function getDayPeriod(timeMs) {
  const hour = getHourOfDay(timeMs);
  if (hour < 4 || hour >= 17) return "evening";
  return hour < 12 ? "morning" : "afternoon";
}

function Greeting({ headline }) {
  const { t } = useTranslation("booking");
  const { name } = useSelector(selectUser);
  const dayPeriod = getDayPeriod(useServerNow());
  return (
    <Row gap="small">
      <Column isFlexible>
        <Text variant="secondary" numberOfLines={1}>
          {t(`home.greetings.${dayPeriod}`, { name: getFirstName(name) })}
        </Text>
        <Text role="heading" variant="heading">
          {headline}
        </Text>
      </Column>
      <TukTukSide width={78} />
    </Row>
  );
}

function PointsBadge() {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { pointsBalance } = useSelector(selectUser);
  const displayedBalance = useCountUp(pointsBalance);
  return (
    <Touchable
      label={formatPoints(pointsBalance)}
      onPress={() => navigation.navigate("Rewards")}
      style={[styles.pointsBadge, { backgroundColor: colors.floating }]}
    >
      <Row gap="small">
        <Icon name="gift" size={18} color="brand" />
        <Text variant="label" weight="bold">
          {formatNumber(displayedBalance)}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Explains a `problem` of findPickupProblem. `onAllow` asks for a missing permission. */
function LocationBanner({ problem, onAllow }) {
  const { t } = useTranslation("booking");
  const { links } = useServices();
  const resolveProblem = {
    denied: onAllow,
    approximate: links.openAppSettings,
    disabled: links.openLocationSettings,
  }[problem];

  return (
    <Banner
      icon={resolveProblem ? "location" : "warning"}
      title={t(`location.${problem}.title`)}
      message={t(`location.${problem}.message`)}
      action={
        resolveProblem && (
          <Button
            title={t(`location.${problem}.action`)}
            variant="surface"
            isCompact
            onPress={resolveProblem}
          />
        )
      }
    />
  );
}

function ActiveRidePill({ ride }) {
  const { title } = useStageText(ride);
  const { t } = useTranslation("booking");
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate("LiveRide")}
      style={[styles.ridePill, { backgroundColor: colors.brandFill }]}
    >
      <Row>
        <View style={[styles.vehicleDisc, { backgroundColor: colors.surface }]}>
          <TukTukSide color={ride.driver.vehicleColour} width={36} />
          <UnreadBadge rideId={ride.id} />
        </View>
        <Column isFlexible>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="brandText">
            {t("home.openRide")}
          </Text>
        </Column>
        <Icon name="chevron-forward" color="brandText" />
      </Row>
    </Touchable>
  );
}

export default function HomeScreen() {
  const { t } = useTranslation("booking");
  const isFocused = useIsFocused();
  const isOnline = useSelector(selectIsOnline);
  const isPaused = Boolean(useConfig().pauseMessage);
  const permission = useSelector(selectLocationPermission);
  const activeRide = useSelector((state) => selectActiveRide(state, Role.RIDER));
  const location = useCurrentLocation();
  const { position, problem } = location;
  const { drivers } = useNearbyDrivers(activeRide ? null : position);
  const [isPermissionSheetOpen, setIsPermissionSheetOpen] = useState(
    permission.status === "undetermined",
  );
  const nearbyBounds = position ? calculateDriverBounds(position, drivers) : [];
  const pickupLabel = activeRide
    ? undefined
    : joinDetails(
        truncateText(getLocalizedText(location.place?.names), MAX_PICKUP_NAME_LENGTH),
        drivers?.[0] && formatDuration(drivers[0].etaSeconds),
      );
  const hasLocationBanner = problem && !activeRide && !isPermissionSheetOpen;

  function getHeadline() {
    if (activeRide) return t("home.rideActive");
    if (!isOnline) return t("connectToBook");
    if (!position && !problem) return t("home.locating");
    if (!drivers) return t("home.headline");
    if (drivers.length === 0) return t("drivers.emptyTitle");
    return t("home.driverCount", { count: drivers.length });
  }

  return (
    <>
      <MapScreen
        header={{ navigationButton: "menu", actions: <PointsBadge /> }}
        map={{
          focus: activeRide ? getMapFocus(activeRide) : nearbyBounds,
          followedJobs: activeRide && isFocused ? [activeRide] : [],
        }}
        mapContent={
          <>
            <DriverMarkers drivers={drivers} />
            {/* These re-render on every driver fix, so unmount them while another screen covers
                Home. */}
            {activeRide && isFocused && (
              <>
                <RideRoute ride={activeRide} />
                <DriverMarker job={activeRide} />
              </>
            )}
            {position && <OwnPositionMarker coordinate={position} label={pickupLabel} />}
          </>
        }
        notice={
          hasLocationBanner && (
            <LocationBanner problem={problem} onAllow={() => setIsPermissionSheetOpen(true)} />
          )
        }
        footer={activeRide && <ActiveRidePill ride={activeRide} />}
        contentKey={activeRide?.id}
      >
        <Greeting headline={getHeadline()} />
        {activeRide ? (
          <RideEndpoints ride={activeRide} />
        ) : (
          <>
            <BookingPauseNotice />
            <BookingShortcuts location={location} isDisabled={!isOnline || isPaused} />
          </>
        )}
      </MapScreen>
      {isPermissionSheetOpen && isFocused && !activeRide && (
        <LocationPermissionSheet
          title={t("location.reason.title")}
          message={t("location.reason.message")}
          onGranted={() => setIsPermissionSheetOpen(false)}
          onClose={() => setIsPermissionSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 16, borderRadius: RADII.pill },
  dot: { width: 20, height: 20, borderWidth: 3, borderRadius: RADII.pill },
  pointsBadge: {
    paddingHorizontal: SPACING.medium,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.raised,
  },
  ridePill: {
    padding: SPACING.small,
    paddingEnd: SPACING.medium,
    borderRadius: RADII.dialog,
  },
  vehicleDisc: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
