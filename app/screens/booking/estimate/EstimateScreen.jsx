import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import BarrierIllustration from "../../../components/art/BarrierIllustration";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import PinMarker from "../../../components/map/PinMarker";
import RouteLine from "../../../components/map/RouteLine";
import MapScreen from "../../../components/screen/MapScreen";
import Banner from "../../../components/status/Banner";
import EmptyState from "../../../components/status/EmptyState";
import QueryContent from "../../../components/status/QueryContent";
import Skeleton from "../../../components/status/Skeleton";
import { selectIsOnline } from "../../../store/core/connectionSlice";
import DriverMarkers from "../drivers/DriverMarkers";
import { useNearbyDrivers } from "../drivers/useNearbyDrivers";
import { isSamePlace } from "../places/places";
import { editEndpoint } from "../plan/tripNavigation";
import EditableEndpoints from "./EditableEndpoints";
import FareSummary from "./FareSummary";
import { useEstimate } from "./useEstimate";

// The map frames the whole route. At that zoom, more driver markers would cover the pickup pin.
const MAX_MARKER_COUNT = 2;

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
        skeleton={
          <Card variant="panel">
            <Skeleton rowCount={1} rowHeight={86} />
          </Card>
        }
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
          <DriverMarkers drivers={drivers} maxCount={MAX_MARKER_COUNT} />
          <PinMarker kind="pickup" coordinate={pickup} />
          <PinMarker kind="destination" coordinate={destination} />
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
      {renderFare()}
    </MapScreen>
  );
}
