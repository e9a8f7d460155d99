import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { api, useCreateRideMutation } from "../../../api/generated/endpoints";
import Badge from "../../../components/Badge";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import Column from "../../../components/Column";
import EmptyState from "../../../components/EmptyState";
import ErrorState from "../../../components/ErrorState";
import MapScreen from "../../../components/MapScreen";
import Row from "../../../components/Row";
import Skeleton from "../../../components/Skeleton";
import Text from "../../../components/Text";
import VillageIllustration from "../../../components/art/VillageIllustration";
import PinMarker from "../../../components/map/PinMarker";
import { useCommand } from "../../../hooks/useCommand";
import { useConfig } from "../../../hooks/useConfig";
import { formatCurrency } from "../../../utils/format";
import { showErrorToast } from "../../../utils/toast";
import { buildTripBody, useEstimate } from "../estimate/useEstimate";
import { editEndpoint } from "../plan/tripNavigation";
import DriverList from "./DriverList";
import DriverMarkers from "./DriverMarkers";
import { calculateDriverBounds } from "./nearbyDrivers";
import { useNearbyDrivers } from "./useNearbyDrivers";

const POLLING_INTERVAL_MS = 5000;

/** Route params: `pickup`, `destination`, and a `notice` that says why the last request ended. */
export default function DriverPickerScreen({ navigation, route }) {
  const { t } = useTranslation("rider");
  const dispatch = useDispatch();
  const { pickup, destination, notice } = route.params;
  const trip = { pickup, destination };
  const { searchRadiusMeters } = useConfig();
  const estimate = useEstimate(trip).currentData;
  const { drivers, error, refetch } = useNearbyDrivers(pickup, POLLING_INTERVAL_MS);
  const [isRetrying, setIsRetrying] = useState(false);

  // The ride observer opens the rider's active ride: the new one, or after `ride_already_active`
  // the existing one.
  const mutation = useCreateRideMutation();
  const createRide = useCommand(mutation, {
    onRefusal: (refusal) => {
      showErrorToast(refusal);
      if (refusal.code === "driver_unavailable") dispatch(api.util.invalidateTags(["dispatch"]));
    },
  });
  const [, { originalArgs }] = mutation;
  const requestedDriverId = createRide.isPending ? originalArgs.body.driverId : undefined;
  // A requested driver leaves the list, which may be refreshed before the response arrives.
  const isEmpty = drivers?.length === 0 && !createRide.isPending;

  function requestDriver(driver) {
    createRide.send({
      body: {
        ...buildTripBody(trip),
        driverId: driver.id,
        pickupName: pickup.names,
        destinationName: destination.names,
      },
    });
  }

  async function retrySearch() {
    setIsRetrying(true);
    await refetch();
    setIsRetrying(false);
  }

  function renderContent() {
    if (isEmpty) {
      return (
        <EmptyState
          illustration={<VillageIllustration />}
          title={t("drivers.emptyTitle")}
          message={t("drivers.emptyMessage", { radiusKm: searchRadiusMeters / 1000 })}
        />
      );
    }
    if (!drivers && error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <>
        <Row gap="small">
          <Column isFlexible>
            <Text role="heading" variant="heading">
              {t("drivers.title")}
            </Text>
            <Text variant="secondary">{t("drivers.hint")}</Text>
          </Column>
          {estimate && <Badge title={formatCurrency(estimate.estFareLbp)} />}
        </Row>
        {drivers ? (
          <DriverList
            drivers={drivers}
            requestedDriverId={requestedDriverId}
            onSelect={requestDriver}
          />
        ) : (
          <Skeleton />
        )}
      </>
    );
  }

  return (
    <MapScreen
      map={{ focus: calculateDriverBounds(pickup, drivers) }}
      mapContent={
        <>
          <DriverMarkers drivers={drivers} />
          <PinMarker kind="pickup" coordinate={pickup} />
        </>
      }
      notice={notice && <Banner icon="information-circle" message={notice} />}
      footer={
        isEmpty && (
          <>
            <Button
              title={t("common:actions.retry")}
              isLoading={isRetrying}
              onPress={retrySearch}
            />
            <Button
              title={t("change.pickup")}
              variant="secondary"
              onPress={() => editEndpoint(navigation, trip, "pickup")}
            />
          </>
        )
      }
    >
      {renderContent()}
    </MapScreen>
  );
}
