import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useSelector } from "react-redux";
import { api } from "../../../api/generated/endpoints";
import { RideState } from "../../../api/generated/enums";
import TukTukSide from "../../../components/art/TukTukSide";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import DriverMarker from "../../../components/map/DriverMarker";
import DriverSummary from "../../../components/people/DriverSummary";
import MapScreen from "../../../components/screen/MapScreen";
import Badge from "../../../components/status/Badge";
import ProgressBar from "../../../components/status/ProgressBar";
import Skeleton from "../../../components/status/Skeleton";
import DollarEquivalent from "../../../components/text/DollarEquivalent";
import Text from "../../../components/text/Text";
import PositionAgeNotice from "../../../components/trip/PositionAgeNotice";
import { RADII, SPACING } from "../../../constants/theme";
import { useConfig } from "../../../hooks/useConfig";
import { useCountdown } from "../../../hooks/useCountdown";
import { useFallbackPolling } from "../../../hooks/useFallbackPolling";
import { useTheme } from "../../../hooks/useTheme";
import { selectCurrentRide } from "../../../store/rides/ridesSlice";
import { formatCountdown, formatCurrency } from "../../../utils/format";
import { getRideStage, isRideActive } from "../../../utils/rides";
import RideCancellationProvider, { useOpenRideCancellation } from "../RideCancellationProvider";
import RideRoute from "../RideRoute";
import { getMapFocus } from "../mapFocus";
import RideActions from "./RideActions";
import RideStatus from "./RideStatus";
import StageHeading from "./StageHeading";

/** @import { RiderRide } from "../../../api/generated/types" */

const HEADER = { navigationButton: "minimize" };

const POLLING_INTERVAL_MS = 5000;

const { useQueryState, useQuerySubscription } = api.endpoints.getActiveRide;

const PULSE_DURATION_MS = 1800;
const DISC_SIZE = 96;

/**
 * Polls `getActiveRide` while the socket is disconnected, the offer is past `offerExpiresAt`, the
 * last request failed, or its result is not `ride`.
 */
function useRidePolling(ride) {
  const { data, isError } = useQueryState();
  const offerDeadline = ride?.state === RideState.REQUESTED ? ride.offerExpiresAt : null;
  const isOverdue = useCountdown(offerDeadline) === 0 && offerDeadline !== null;
  const isOutdated = isOverdue || isError || !ride || data?.ride?.id !== ride.id;
  const pollingInterval = useFallbackPolling(POLLING_INTERVAL_MS, isOutdated);
  useQuerySubscription(undefined, { pollingInterval, refetchOnMountOrArgChange: false });
}

function PulsingVehicle({ color }) {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const pulse = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 0.6 + progress.get() }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);

  return (
    <View style={[styles.ring, { backgroundColor: colors.halo }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.ring, { backgroundColor: colors.halo }, pulse]}
      />
      <View style={[styles.ring, { backgroundColor: colors.halo }]}>
        <View style={[styles.disc, { backgroundColor: colors.floating }]}>
          <TukTukSide color={color} width={68} />
        </View>
      </View>
    </View>
  );
}

function RequestStatus({ ride }) {
  const { t } = useTranslation("ride");
  const { offerTimeoutSeconds } = useConfig();
  const remainingSeconds = Math.min(useCountdown(ride.offerExpiresAt), offerTimeoutSeconds);
  return (
    <>
      <StageHeading
        ride={ride}
        trailing={
          <Column gap="tiny" align="center">
            <Badge title={formatCurrency(ride.estFareLbp)} />
            <DollarEquivalent amountLbp={ride.estFareLbp} lbpPerUsd={ride.lbpPerUsd} />
          </Column>
        }
      />
      <Card variant="panel">
        <DriverSummary driver={ride.driver} />
        <ProgressBar fraction={remainingSeconds / offerTimeoutSeconds} />
        <Row justify="space-between">
          <Text variant="secondary">
            {t(remainingSeconds > 0 ? "request.timeLeft" : "request.checking")}
          </Text>
          <Text role="timer" variant="label" isLeftToRight>
            {formatCountdown(remainingSeconds)}
          </Text>
        </Row>
      </Card>
    </>
  );
}

function CancelRequestButton() {
  const { t } = useTranslation("ride");
  const openCancellation = useOpenRideCancellation();
  return <Button title={t("request.cancel")} variant="secondary" onPress={openCancellation} />;
}

/** @param {{ ride?: RiderRide }} props */
function RideStage({ ride }) {
  const focus = ride ? getMapFocus(ride) : [];

  // useRideNavigation is about to replace this screen, or a search's next ride is loading.
  if (!ride || !isRideActive(ride)) {
    return (
      <MapScreen header={HEADER} map={{ focus }}>
        <Skeleton />
      </MapScreen>
    );
  }

  if (ride.state === RideState.REQUESTED) {
    return (
      <MapScreen
        header={HEADER}
        map={{ focus, centerOverlay: <PulsingVehicle color={ride.driver.vehicleColour} /> }}
        footer={<CancelRequestButton />}
      >
        <RequestStatus ride={ride} />
      </MapScreen>
    );
  }

  return (
    <MapScreen
      header={HEADER}
      map={{ focus, followedJobs: [ride] }}
      mapContent={
        <>
          <RideRoute ride={ride} />
          <DriverMarker job={ride} />
        </>
      }
      notice={<PositionAgeNotice job={ride} />}
      footer={<RideActions ride={ride} />}
      contentKey={getRideStage(ride)}
      isMapRequired
    >
      <RideStatus ride={ride} />
    </MapScreen>
  );
}

/** Shows the rider's current ride, which a search replaces for each driver that it asks. */
export default function LiveRideScreen() {
  const ride = useSelector(selectCurrentRide);
  useRidePolling(ride);
  return (
    <RideCancellationProvider ride={ride}>
      <RideStage ride={ride} />
    </RideCancellationProvider>
  );
}

const styles = StyleSheet.create({
  ring: { padding: SPACING.gutter, borderRadius: RADII.pill },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
