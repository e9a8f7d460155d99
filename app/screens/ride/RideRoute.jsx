import { useTranslation } from "react-i18next";
import { RideState } from "../../api/generated/enums";
import PinMarker from "../../components/map/PinMarker";
import RemainingRouteLine from "../../components/map/RemainingRouteLine";
import RouteLine from "../../components/map/RouteLine";
import { getRideEndpoints, isRideActive } from "../../utils/rides";
import { getTripLeg } from "../../utils/routeProgress";

/** @import { Ride } from "../../utils/rides" */

/**
 * The ride's pins and legs. The trip is dashed until the rider is on board.
 * @param {{ ride: Ride }} props
 */
export default function RideRoute({ ride }) {
  const { t } = useTranslation();
  const { pickup, destination } = getRideEndpoints(ride);
  const { route } = getTripLeg(ride);
  const isBeforePickup = [RideState.ACCEPTED, RideState.ARRIVING].includes(ride.state);
  const isInProgress = ride.state === RideState.IN_PROGRESS && isRideActive(ride);
  return (
    <>
      <RouteLine coordinates={route} isUpcoming={isBeforePickup} isFaded={isInProgress} />
      {isInProgress && <RemainingRouteLine job={ride} route={route} />}
      {ride.state === RideState.ACCEPTED && (
        <RemainingRouteLine job={ride} route={ride.approach.route} />
      )}
      <PinMarker
        coordinate={pickup}
        kind="pickup"
        label={isBeforePickup ? t("pickup") : undefined}
      />
      <PinMarker
        coordinate={destination}
        kind="destination"
        otherEnd={isInProgress ? route[0] : undefined}
        label={isInProgress ? t("destination") : undefined}
      />
    </>
  );
}
