import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import {
  useChangeRideDestinationMutation,
  useEstimateDestinationChangeQuery,
} from "../../../api/generated/endpoints";
import Button from "../../../components/buttons/Button";
import Divider from "../../../components/layout/Divider";
import DriverMarker from "../../../components/map/DriverMarker";
import PinMarker from "../../../components/map/PinMarker";
import RouteLine from "../../../components/map/RouteLine";
import { getCoordinate, getPlaceName } from "../../../components/places/places";
import MapScreen from "../../../components/screen/MapScreen";
import QueryContent from "../../../components/status/QueryContent";
import Skeleton from "../../../components/status/Skeleton";
import Text from "../../../components/text/Text";
import EndpointRow from "../../../components/trip/EndpointRow";
import { useCommand } from "../../../hooks/useCommand";
import { selectRide } from "../../../store/rides/ridesSlice";
import { formatFare, getLocalizedText } from "../../../utils/format";
import { navigateWhenFocused } from "../../../utils/navigation";
import { getRideEndpoints } from "../../../utils/rides";
import { showToast } from "../../../utils/toast";
import FareSummary from "../../booking/FareSummary";
import { useLongTripConfirmation } from "../../booking/useLongTripConfirmation";

// The estimate includes the distance driven so far, so it is refetched while the tuk-tuk moves.
const POLLING_INTERVAL_MS = 10_000;

/** Shows what the ride `rideId` would cost to `destination`, both route params, and changes it. */
export default function DestinationEstimateScreen({ navigation, route }) {
  const { t } = useTranslation("ride");
  const { rideId, destination } = route.params;
  const coordinate = getCoordinate(destination);
  const ride = useSelector((state) => selectRide(state, rideId));
  const confirmTrip = useLongTripConfirmation();
  const query = useEstimateDestinationChangeQuery(
    { rideId, ...coordinate },
    { pollingInterval: POLLING_INTERVAL_MS },
  );
  const estimate = query.currentData;
  const changeDestination = useCommand(useChangeRideDestinationMutation(), {
    onSuccess: () => {
      showToast("success", t("destinationChange.changed"));
      navigateWhenFocused(navigation, () => navigation.popTo("LiveRide"));
    },
  });

  async function submitChange() {
    const body = { destination: coordinate, destinationName: destination.names };
    if (await confirmTrip(estimate)) changeDestination.send({ rideId, body });
  }

  return (
    <MapScreen
      map={{ focus: [destination, ...(estimate?.route ?? [])] }}
      mapContent={
        <>
          <RouteLine coordinates={estimate?.route} />
          <PinMarker kind="pickup" coordinate={getRideEndpoints(ride).pickup} />
          <PinMarker kind="destination" coordinate={destination} label={t("common:destination")} />
          <DriverMarker job={ride} />
        </>
      }
      footer={
        <Button
          title={t("destinationChange.confirm")}
          isDisabled={!estimate}
          isLoading={changeDestination.isPending}
          onPress={submitChange}
        />
      }
    >
      <EndpointRow
        kind="end"
        title={getPlaceName(destination)}
        subtitle={getLocalizedText(destination.areas)}
      />
      <Divider />
      <QueryContent query={query} skeleton={<Skeleton rowCount={1} rowHeight={128} />} isCompact>
        {() => (
          <>
            <FareSummary estimate={estimate} />
            <Text variant="secondary">
              {t("destinationChange.explanation", {
                amount: formatFare(ride.estFareLbp, ride.lbpPerUsd),
              })}
            </Text>
          </>
        )}
      </QueryContent>
    </MapScreen>
  );
}
