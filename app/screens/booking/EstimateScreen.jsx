import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { BarrierIllustration } from "../../components/art/rideIllustrations";
import Button from "../../components/buttons/Button";
import Divider from "../../components/layout/Divider";
import PinMarker from "../../components/map/PinMarker";
import RouteLine from "../../components/map/RouteLine";
import { getPlaceName, isSamePlace } from "../../components/places/places";
import MapScreen from "../../components/screen/MapScreen";
import Banner from "../../components/status/Banner";
import EmptyState from "../../components/status/EmptyState";
import QueryContent from "../../components/status/QueryContent";
import Skeleton from "../../components/status/Skeleton";
import Icon from "../../components/text/Icon";
import EndpointRow from "../../components/trip/EndpointRow";
import { useServerNow } from "../../hooks/useServerNow";
import { selectIsOnline } from "../../store/core/connectionSlice";
import { formatTime } from "../../utils/dates";
import { formatDuration, getLocalizedText } from "../../utils/format";
import FareSummary from "./FareSummary";
import { useNearbyDrivers } from "./drivers/useNearbyDrivers";
import { editEndpoint } from "./tripNavigation";
import { useEstimate } from "./useEstimate";

const ENDPOINT_KINDS = { pickup: "start", destination: "end" };

function EditableEndpoints({ trip, onEdit }) {
  const { t } = useTranslation("booking");
  return Object.entries(ENDPOINT_KINDS).map(([field, kind]) => (
    <EndpointRow
      key={field}
      kind={kind}
      title={getPlaceName(trip[field])}
      subtitle={getLocalizedText(trip[field].areas)}
      trailing={<Icon name="chevron-forward" size={20} color="textSecondary" />}
      accessibilityHint={t(`change.${field}`)}
      onPress={() => onEdit(field)}
    />
  ));
}

/** Labels the pickup with the wait for `nearestDriver`, and the destination with the arrival time. */
function EndpointMarkers({ trip, estimate, nearestDriver }) {
  const nowMs = useServerNow();
  const waitSeconds = nearestDriver?.etaSeconds;
  const arrivalTime =
    nearestDriver &&
    estimate &&
    formatTime(nowMs + (waitSeconds + estimate.durationSeconds) * 1000);
  return (
    <>
      <PinMarker
        kind="pickup"
        coordinate={trip.pickup}
        label={nearestDriver && formatDuration(waitSeconds)}
      />
      <PinMarker kind="destination" coordinate={trip.destination} label={arrivalTime} />
    </>
  );
}

export default function EstimateScreen({ navigation, route: { params: trip } }) {
  const { t } = useTranslation("booking");
  const { pickup, destination } = trip;
  const isOnline = useSelector(selectIsOnline);
  const estimateQuery = useEstimate(trip);
  const estimate = estimateQuery.currentData;
  const { drivers } = useNearbyDrivers(pickup);
  const isUncovered = estimateQuery.error?.code === "outside_service_area";
  const hasEqualEndpoints = isSamePlace(pickup, destination);
  // `outside_service_area` does not name the endpoint. Only places inside the area have `names`, so
  // a pickup without them is the invalid one.
  const invalidField = isUncovered && !pickup.names ? "pickup" : "destination";
  const endpoints = [pickup, destination].filter(({ names }) => names || !isUncovered);

  function renderFare() {
    if (isUncovered) {
      return (
        <EmptyState
          illustration={<BarrierIllustration />}
          title={t("places:uncovered")}
          message={t("estimate.uncoveredMessage")}
        />
      );
    }
    if (hasEqualEndpoints) {
      return (
        <Banner
          icon="walk"
          title={t("estimate.samePlaceTitle")}
          message={t("estimate.samePlaceMessage")}
        />
      );
    }
    return (
      <QueryContent
        query={estimateQuery}
        skeleton={<Skeleton rowCount={1} rowHeight={96} />}
        isCompact
      >
        {() => <FareSummary estimate={estimate} />}
      </QueryContent>
    );
  }

  return (
    <MapScreen
      map={{ focus: [...endpoints, ...(estimate?.route ?? [])] }}
      mapContent={
        <>
          <RouteLine coordinates={estimate?.route} />
          <EndpointMarkers trip={trip} estimate={estimate} nearestDriver={drivers?.[0]} />
        </>
      }
      footer={
        isUncovered || hasEqualEndpoints ? (
          <Button
            title={t("change.trip")}
            onPress={() => editEndpoint(navigation, trip, invalidField)}
          />
        ) : (
          <Button
            title={t(isOnline ? "estimate.submit" : "connectToBook")}
            isDisabled={!estimate || !isOnline}
            onPress={() => navigation.navigate("DriverPicker", trip)}
          />
        )
      }
    >
      <EditableEndpoints trip={trip} onEdit={(field) => editEndpoint(navigation, trip, field)} />
      <Divider />
      {renderFare()}
    </MapScreen>
  );
}
