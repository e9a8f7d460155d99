import { useState, useTransition } from "react";
import { useTranslation } from "react-i18next";
import { useCreateRideMutation } from "../../../api/generated/endpoints";
import { EmptyStandIllustration } from "../../../components/art/rideIllustrations";
import Button from "../../../components/buttons/Button";
import DoubleTapGuard from "../../../components/buttons/DoubleTapGuard";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import PinMarker from "../../../components/map/PinMarker";
import MapScreen from "../../../components/screen/MapScreen";
import Badge from "../../../components/status/Badge";
import Banner from "../../../components/status/Banner";
import BookingPauseNotice from "../../../components/status/BookingPauseNotice";
import EmptyState from "../../../components/status/EmptyState";
import ErrorState from "../../../components/status/ErrorState";
import Skeleton from "../../../components/status/Skeleton";
import DollarEquivalent from "../../../components/text/DollarEquivalent";
import Text from "../../../components/text/Text";
import { useCommand } from "../../../hooks/useCommand";
import { useConfig } from "../../../hooks/useConfig";
import { formatCurrency, formatFare } from "../../../utils/format";
import { showErrorToast } from "../../../utils/toast";
import { useEditEndpoint } from "../tripNavigation";
import { buildTripBody, useEstimate } from "../useEstimate";
import DriverList from "./DriverList";
import DriverMarkers from "./DriverMarkers";
import { calculateDriverBounds } from "./nearbyDrivers";
import { useStorePlannedTrip } from "./plannedTrip";
import { useNearbyDrivers } from "./useNearbyDrivers";

const POLLING_INTERVAL_MS = 5000;

/**
 * Requests a driver for `trip`, or the nearest ones in turn if `driverId` is null. Until the
 * response, `requestedDriverId` is that value, and otherwise undefined. useRideNavigation
 * then opens the rider's active ride: the new one, or after `ride_already_active` the existing one.
 *
 * The server rejects a fare above the estimate that the rider arrived with. `changedFare` is then
 * the new fare, which the next request accepts.
 */
function useRideRequest(trip, estimateQuery) {
  const [firstEstimate, setFirstEstimate] = useState(estimateQuery.currentData);
  if (!firstEstimate && estimateQuery.currentData) setFirstEstimate(estimateQuery.currentData);
  const [changedFare, setChangedFare] = useState();
  const mutation = useCreateRideMutation();
  const [, { originalArgs }] = mutation;
  const { send, isPending } = useCommand(mutation, {
    onError: (error) => {
      if (error.code === "fare_changed") {
        setChangedFare(error.details);
        estimateQuery.refetch();
      } else {
        showErrorToast(error);
      }
    },
  });

  function requestDriver(driverId) {
    const fare = changedFare ?? firstEstimate;
    send({
      body: {
        ...buildTripBody(trip),
        ...trip.details,
        driverId,
        shownFare: fare && { estFareLbp: fare.estFareLbp, maxFareLbp: fare.maxFareLbp },
        pickupName: trip.pickup.names,
        destinationName: trip.destination.names,
      },
    });
  }

  return {
    requestDriver,
    changedFare,
    requestedDriverId: isPending ? originalArgs.body.driverId : undefined,
  };
}

/** `onRetry` returns a promise, during which its button shows progress. */
function NoDriversActions({ trip, onRetry }) {
  const { t } = useTranslation("booking");
  const editEndpoint = useEditEndpoint(trip);
  const [isRetrying, startRetry] = useTransition();
  return (
    <>
      <Button
        title={t("common:actions.retry")}
        isLoading={isRetrying}
        onPress={() => startRetry(onRetry)}
      />
      <Button
        title={t("change.pickup")}
        variant="secondary"
        onPress={() => editEndpoint("pickup")}
      />
    </>
  );
}

/**
 * Its route params are a Trip. After a failed request, also its `previousDriverId` and
 * a `notice` that says why it ended.
 */
export default function DriverPickerScreen({ route }) {
  const { t } = useTranslation("booking");
  const { pickup, destination, details, notice, previousDriverId } = route.params;
  const trip = { pickup, destination, details };
  useStorePlannedTrip(trip);
  const { searchRadiusMeters, pauseMessage } = useConfig();
  const estimateQuery = useEstimate(trip);
  const estimate = estimateQuery.currentData;
  const { drivers, error, refetch } = useNearbyDrivers(pickup, POLLING_INTERVAL_MS);
  const { requestDriver, requestedDriverId, changedFare } = useRideRequest(trip, estimateQuery);
  // The server omits a requested driver from `drivers`. If that was the only driver, a poll that
  // completes before `createRide` responds must not show the empty state.
  const isEmpty = drivers?.length === 0 && requestedDriverId === undefined;

  function renderFooter() {
    if (isEmpty) return <NoDriversActions trip={trip} onRetry={refetch} />;
    if (!drivers) return null;
    return (
      <DoubleTapGuard>
        <Button
          title={t("drivers.requestNearest")}
          isDisabled={Boolean(pauseMessage)}
          isLoading={requestedDriverId === null}
          onPress={() => requestDriver(null)}
        />
        <Text variant="secondary" isCentered>
          {t("ride:stages.searching.subtitle")}
        </Text>
      </DoubleTapGuard>
    );
  }

  function renderContent() {
    if (isEmpty) {
      return (
        <EmptyState
          illustration={<EmptyStandIllustration />}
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
            <Text role="heading" variant="screenTitle">
              {t("drivers.title")}
            </Text>
            <Text variant="secondary">{t("drivers.hint")}</Text>
          </Column>
          {estimate && (
            <Column align="center">
              <Badge title={formatCurrency(estimate.estFareLbp)} />
              <DollarEquivalent amountLbp={estimate.estFareLbp} lbpPerUsd={estimate.lbpPerUsd} />
            </Column>
          )}
        </Row>
        {changedFare && (
          <Banner
            icon="alert-circle"
            title={t("drivers.fareChangedTitle", {
              amount: formatFare(changedFare.estFareLbp, estimate?.lbpPerUsd),
            })}
            message={t("drivers.fareChangedMessage", {
              amount: formatCurrency(changedFare.maxFareLbp),
            })}
          />
        )}
        {drivers ? (
          <DriverList
            drivers={drivers}
            previousDriverId={previousDriverId}
            requestedDriverId={requestedDriverId}
            onSelect={(driver) => requestDriver(driver.id)}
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
          <DriverMarkers drivers={drivers} pickup={pickup} hasNames />
          <PinMarker kind="pickup" coordinate={pickup} />
        </>
      }
      notice={notice && <Banner icon="information-circle" message={notice} />}
      footer={renderFooter()}
      contentKey={isEmpty}
    >
      <BookingPauseNotice />
      {renderContent()}
    </MapScreen>
  );
}
