import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { BarrierIllustration } from "../../components/art/rideIllustrations";
import Button from "../../components/buttons/Button";
import Chip from "../../components/buttons/Chip";
import ChipRow from "../../components/buttons/ChipRow";
import Divider from "../../components/layout/Divider";
import PinMarker from "../../components/map/PinMarker";
import RouteLine from "../../components/map/RouteLine";
import { getPlaceName, isSamePlace } from "../../components/places/places";
import MapScreen from "../../components/screen/MapScreen";
import Banner from "../../components/status/Banner";
import BookingPauseNotice from "../../components/status/BookingPauseNotice";
import EmptyState from "../../components/status/EmptyState";
import QueryContent from "../../components/status/QueryContent";
import Skeleton from "../../components/status/Skeleton";
import Icon from "../../components/text/Icon";
import EndpointRow from "../../components/trip/EndpointRow";
import { useConfig } from "../../hooks/useConfig";
import { useServerNow } from "../../hooks/useServerNow";
import { selectIsOnline } from "../../store/core/connectionSlice";
import { formatTime } from "../../utils/dates";
import { formatDuration, getLocalizedText } from "../../utils/format";
import { isolateText, truncateText } from "../../utils/text";
import FareSummary from "./FareSummary";
import { useNearbyDrivers } from "./drivers/useNearbyDrivers";
import { useSavedPlaceAt } from "./saved/savedPlaces";
import { useEditEndpoint } from "./tripNavigation";
import { useEstimate } from "./useEstimate";
import { useLongTripConfirmation } from "./useLongTripConfirmation";

const MAX_CHIP_TEXT_LENGTH = 18;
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
        otherEnd={trip.destination}
        label={nearestDriver && formatDuration(waitSeconds)}
        isLabelRequired
      />
      <PinMarker
        kind="destination"
        coordinate={trip.destination}
        otherEnd={trip.pickup}
        label={arrivalTime}
        isLabelRequired
      />
    </>
  );
}

function DetailChips({ trip }) {
  const { t } = useTranslation("booking");
  const navigation = useNavigation();
  const { passenger, pickupNote } = trip.details;
  return (
    <ChipRow>
      <Chip
        icon="person"
        trailingIcon="chevron-down"
        title={
          passenger
            ? t("passenger.forOther", { name: truncateText(passenger.name, MAX_CHIP_TEXT_LENGTH) })
            : t("passenger.forSelf")
        }
        accessibilityHint={t("passenger.title")}
        onPress={() => navigation.navigate("Passenger", trip)}
      />
      <Chip
        icon="create-outline"
        title={
          pickupNote ? isolateText(truncateText(pickupNote, MAX_CHIP_TEXT_LENGTH)) : t("note.title")
        }
        accessibilityHint={t("note.title")}
        onPress={() => navigation.navigate("PickupNote", trip)}
      />
    </ChipRow>
  );
}

/** Its route params are a Trip. Without a `pickupNote`, that of the pickup's saved place applies. */
export default function EstimateScreen({ navigation, route }) {
  const { t } = useTranslation("booking");
  const { pickup, destination, details } = route.params;
  const savedNote = useSavedPlaceAt(pickup)?.note;
  const trip = { pickup, destination, details: { pickupNote: savedNote, ...details } };
  const editEndpoint = useEditEndpoint(trip);
  const confirmTrip = useLongTripConfirmation();
  const isOnline = useSelector(selectIsOnline);
  const isPaused = Boolean(useConfig().pauseMessage);
  const estimateQuery = useEstimate(trip);
  const estimate = estimateQuery.currentData;
  const { drivers } = useNearbyDrivers(pickup);
  const isUncovered = estimateQuery.error?.code === "outside_service_area";
  const hasEqualEndpoints = isSamePlace(pickup, destination);
  const isBookable = !isUncovered && !hasEqualEndpoints;
  // `outside_service_area` does not name the endpoint. Only places inside the area have `names`, so
  // a pickup without them is the invalid one.
  const invalidField = isUncovered && !pickup.names ? "pickup" : "destination";
  const endpoints = [pickup, destination].filter(({ names }) => names || !isUncovered);

  async function openDriverPicker() {
    if (await confirmTrip(estimate)) navigation.navigate("DriverPicker", trip);
  }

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
        !isBookable ? (
          <Button title={t("change.trip")} onPress={() => editEndpoint(invalidField)} />
        ) : (
          <Button
            title={t(isOnline ? "estimate.submit" : "connectToBook")}
            isDisabled={!estimate || !isOnline || isPaused}
            onPress={openDriverPicker}
          />
        )
      }
    >
      <EditableEndpoints trip={trip} onEdit={editEndpoint} />
      <Divider />
      {renderFare()}
      <BookingPauseNotice />
      {isBookable && !isPaused && <DetailChips trip={trip} />}
    </MapScreen>
  );
}
