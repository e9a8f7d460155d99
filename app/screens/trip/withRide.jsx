import { useSelector } from "react-redux";
import { useGetRideQuery } from "../../api/generated/endpoints";
import ErrorState from "../../components/ErrorState";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { selectRide } from "../../store/rider/ridesSlice";
import { isRideActive } from "../../utils/rides";

/** Gives `RideScreen` the `ride` of its route's `rideId`, and loads it first if necessary. */
export function withRide(RideScreen) {
  return function RideLoader({ route, navigation }) {
    const { rideId } = route.params;
    const ride = useSelector((state) => selectRide(state, rideId));
    // The observers keep an active ride current, and an ended one no longer changes.
    const isCurrent = Boolean(ride && (isRideActive(ride) || ride.endedAt));
    const { error, isFetching, refetch } = useGetRideQuery({ rideId }, { skip: isCurrent });

    if (ride) return <RideScreen ride={ride} navigation={navigation} />;
    return (
      <Screen>
        {error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
      </Screen>
    );
  };
}
