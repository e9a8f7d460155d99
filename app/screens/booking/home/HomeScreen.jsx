import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Role } from "../../../api/generated/enums";
import DriverMarker from "../../../components/map/DriverMarker";
import OwnPositionMarker from "../../../components/map/OwnPositionMarker";
import LocationPermissionSheet from "../../../components/overlays/LocationPermissionSheet";
import MapScreen from "../../../components/screen/MapScreen";
import { selectIsOnline } from "../../../store/core/connectionSlice";
import { selectLocationPermission } from "../../../store/core/locationSlice";
import { selectActiveRide } from "../../../store/rides/ridesSlice";
import RideEndpoints from "../../ride/RideEndpoints";
import RideRoute from "../../ride/RideRoute";
import { getMapFocus } from "../../ride/mapFocus";
import DriverMarkers from "../drivers/DriverMarkers";
import { calculateDriverBounds } from "../drivers/nearbyDrivers";
import { useNearbyDrivers } from "../drivers/useNearbyDrivers";
import { useCurrentLocation } from "../places/useCurrentLocation";
import ActiveRidePill from "./ActiveRidePill";
import BookingShortcuts from "./BookingShortcuts";
import Greeting from "./Greeting";
import LocationBanner from "./LocationBanner";
import PointsBadge from "./PointsBadge";

export default function HomeScreen() {
  const { t } = useTranslation("booking");
  const isFocused = useIsFocused();
  const isOnline = useSelector(selectIsOnline);
  const permission = useSelector(selectLocationPermission);
  const activeRide = useSelector((state) => selectActiveRide(state, Role.RIDER));
  const location = useCurrentLocation();
  const { position, problem } = location;
  const { drivers } = useNearbyDrivers(activeRide ? null : position);
  const [isPermissionSheetOpen, setIsPermissionSheetOpen] = useState(
    permission.status === "undetermined",
  );
  const nearbyBounds = position ? calculateDriverBounds(position, drivers) : [];
  const hasLocationBanner = problem && !activeRide && !isPermissionSheetOpen;

  function getHeadline() {
    if (activeRide) return t("home.rideActive");
    if (!isOnline) return t("connectToBook");
    if (!position && !problem) return t("home.locating");
    if (!drivers) return t("home.headline");
    if (drivers.length === 0) return t("drivers.emptyTitle");
    return t("home.driverCount", { count: drivers.length });
  }

  return (
    <>
      <MapScreen
        header={{ navigationButton: "menu", actions: <PointsBadge /> }}
        map={{ focus: activeRide ? getMapFocus(activeRide) : nearbyBounds }}
        mapContent={
          <>
            <DriverMarkers drivers={drivers} />
            {/* These re-render on every driver fix, so unmount them while another screen covers
                Home. */}
            {activeRide && isFocused && (
              <>
                <RideRoute ride={activeRide} />
                <DriverMarker job={activeRide} />
              </>
            )}
            {position && <OwnPositionMarker coordinate={position} />}
          </>
        }
        notice={
          hasLocationBanner && (
            <LocationBanner problem={problem} onAllow={() => setIsPermissionSheetOpen(true)} />
          )
        }
        footer={activeRide && <ActiveRidePill ride={activeRide} />}
        contentKey={activeRide?.id}
      >
        <Greeting headline={getHeadline()} />
        {activeRide ? (
          <RideEndpoints ride={activeRide} />
        ) : (
          <BookingShortcuts location={location} isDisabled={!isOnline} />
        )}
      </MapScreen>
      {isPermissionSheetOpen && isFocused && !activeRide && (
        <LocationPermissionSheet
          title={t("location.reason.title")}
          message={t("location.reason.message")}
          onGranted={() => setIsPermissionSheetOpen(false)}
          onClose={() => setIsPermissionSheetOpen(false)}
        />
      )}
    </>
  );
}
