import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSelector } from "react-redux";
import MapScreen from "../../../components/MapScreen";
import OwnPositionMarker from "../../../components/map/OwnPositionMarker";
import { selectIsOnline } from "../../../store/core/connectionSlice";
import { selectActiveRide } from "../../../store/rides/ridesSlice";
import DriverMarkers from "../drivers/DriverMarkers";
import { calculateDriverBounds } from "../drivers/nearbyDrivers";
import { useNearbyDrivers } from "../drivers/useNearbyDrivers";
import RecentDestinations from "../places/RecentDestinations";
import { useCurrentLocation } from "../places/useCurrentLocation";
import ActiveRidePill from "./ActiveRidePill";
import Greeting from "./Greeting";
import LocationBanner from "./LocationBanner";
import PointsBadge from "./PointsBadge";
import SavedPlaceShortcuts from "./SavedPlaceShortcuts";
import SearchButton from "./SearchButton";

const TALL_SCREEN_HEIGHT = 760;

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation("rider");
  const isTallScreen = useWindowDimensions().height >= TALL_SCREEN_HEIGHT;
  const isOnline = useSelector(selectIsOnline);
  const activeRide = useSelector((state) => selectActiveRide(state, "rider"));
  const { position, place: pickup, problem } = useCurrentLocation();
  const { drivers } = useNearbyDrivers(activeRide ? null : position);
  const canBook = isOnline && !activeRide;
  const firstField = problem ? "pickup" : "destination";

  function getHeadline() {
    if (activeRide) return t("home.rideActive");
    if (!isOnline) return t("connectToBook");
    if (!position && !problem) return t("home.locating");
    if (!drivers) return t("home.headline");
    if (drivers.length === 0) return t("drivers.emptyTitle");
    return t("home.driverCount", { count: drivers.length });
  }

  function selectDestination(destination) {
    if (pickup) navigation.navigate("Estimate", { pickup, destination });
    else navigation.navigate("PlanRide", { destination, field: "pickup" });
  }

  return (
    <MapScreen
      header={{ navigationButton: "menu", actions: <PointsBadge /> }}
      map={{ focus: position ? calculateDriverBounds(position, drivers) : [] }}
      mapContent={
        <>
          <DriverMarkers drivers={drivers} />
          {position && <OwnPositionMarker coordinate={position} />}
        </>
      }
      notice={
        activeRide ? (
          <ActiveRidePill ride={activeRide} />
        ) : (
          problem && <LocationBanner problem={problem} />
        )
      }
    >
      <Greeting headline={getHeadline()} />
      <SearchButton
        title={t(`plan.placeholders.${firstField}`)}
        isDisabled={!canBook}
        onPress={() => navigation.navigate("PlanRide", { field: firstField })}
      />
      <SavedPlaceShortcuts isDisabled={!canBook} onSelect={selectDestination} />
      <RecentDestinations
        maxCount={isTallScreen ? 2 : 1}
        origin={position}
        isDisabled={!canBook}
        onSelect={selectDestination}
      />
    </MapScreen>
  );
}
