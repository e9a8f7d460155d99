import { Trans, useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import TukTukSide from "../../components/art/TukTukSide";
import { BarrierIllustration } from "../../components/art/rideIllustrations";
import Button from "../../components/buttons/Button";
import Touchable from "../../components/buttons/Touchable";
import Card from "../../components/layout/Card";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import PinMarker from "../../components/map/PinMarker";
import RouteLine from "../../components/map/RouteLine";
import MapScreen from "../../components/screen/MapScreen";
import Banner from "../../components/status/Banner";
import EmptyState from "../../components/status/EmptyState";
import QueryContent from "../../components/status/QueryContent";
import Skeleton from "../../components/status/Skeleton";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import TripConnector from "../../components/trip/TripConnector";
import { selectIsOnline } from "../../store/core/connectionSlice";
import { formatCurrency, formatDuration, formatKilometers, formatNumber } from "../../utils/format";
import { joinDetails } from "../../utils/text";
import DriverMarkers from "./drivers/DriverMarkers";
import { useNearbyDrivers } from "./drivers/useNearbyDrivers";
import { getPlaceName, isSamePlace } from "./places/places";
import { editEndpoint } from "./tripNavigation";
import { useEstimate } from "./useEstimate";

// The map frames the whole route. At that zoom, more driver markers would cover the pickup pin.
const MAX_MARKER_COUNT = 2;

function EditableEndpoints({ trip, onEdit }) {
  const { t } = useTranslation();
  return (
    <Row>
      <TripConnector />
      <Column gap="tiny" isFlexible>
        {["pickup", "destination"].map((field) => (
          <Touchable
            key={field}
            accessibilityHint={t(`booking:change.${field}`)}
            onPress={() => onEdit(field)}
          >
            <Row>
              <Column isFlexible>
                <Text variant="caption">{t(field)}</Text>
                <Text variant="label" numberOfLines={1}>
                  {getPlaceName(trip[field])}
                </Text>
              </Column>
              <Icon name="create-outline" size={20} color="textSecondary" />
            </Row>
          </Touchable>
        ))}
      </Column>
    </Row>
  );
}

function FareSummary({ estimate }) {
  const { t } = useTranslation("booking");
  const { distanceKm, durationSeconds, estFareLbp, maxFareLbp, isApproximate } = estimate;
  return (
    <>
      <Card variant="selected" accessible>
        <Row>
          <TukTukSide width={70} />
          <Column isFlexible>
            <Row gap="tiny" justify="space-between">
              <Text variant="label" numberOfLines={1}>
                {t("estimate.vehicle")}
              </Text>
              <Column>
                <Text variant="figure">{formatNumber(estFareLbp)}</Text>
              </Column>
            </Row>
            <Row gap="tiny" justify="space-between">
              <Text variant="secondary">
                {joinDetails(formatKilometers(distanceKm), formatDuration(durationSeconds))}
              </Text>
              <Column>
                <Text variant="caption">{t("common:units.currency")}</Text>
              </Column>
            </Row>
          </Column>
        </Row>
      </Card>
      <Row gap="small">
        <Icon name="cash-outline" size={20} color="successText" />
        <Text variant="secondary">
          <Trans
            t={t}
            i18nKey="estimate.cap"
            values={{ amount: formatCurrency(maxFareLbp) }}
            components={{ amount: <Text variant="secondary" weight="bold" color="text" /> }}
          />
        </Text>
      </Row>
      {isApproximate && (
        <Row gap="small">
          <Icon name="information-circle-outline" size={20} color="warningText" />
          <Text variant="secondary">{t("estimate.approximate")}</Text>
        </Row>
      )}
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
