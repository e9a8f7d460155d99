import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useGetRideQuery } from "../../api/generated/endpoints";
import { selectRide } from "../../store/rides/ridesSlice";
import { isRideActive } from "../../utils/rides";
import QueryContent from "../status/QueryContent";
import Skeleton from "../status/Skeleton";
import Screen from "./Screen";

/** Gives `RideScreen` the `ride` of its route's `rideId`, and loads it first if necessary. */
export function withRide(RideScreen, titleKey) {
  return function RideLoader({ route, navigation }) {
    const { t } = useTranslation();
    const { rideId } = route.params;
    const ride = useSelector((state) => selectRide(state, rideId));
    // Events keep an active ride current. An ended one is refetched, because the other participant
    // may have deleted their account since.
    const isCurrent = Boolean(ride) && isRideActive(ride);
    const query = useGetRideQuery({ rideId }, { skip: isCurrent });

    if (ride) return <RideScreen ride={ride} navigation={navigation} />;
    return (
      <Screen header={{ title: titleKey && t(titleKey) }}>
        <QueryContent query={query}>{() => <Skeleton />}</QueryContent>
      </Screen>
    );
  };
}
