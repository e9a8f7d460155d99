import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "react-redux";
import { useServices } from "../hooks/useServices";
import { useRestorePlannedTrip } from "../screens/booking/drivers/plannedTrip";
import { useRideNavigation } from "../screens/ride/live/useRideNavigation";
import { recoverPhoto } from "../store/application/photoThunks";
import { selectOffer } from "../store/driver/offersSlice";
import { getTopRoute } from "../utils/navigation";
import { getNotificationRoute } from "./notificationRoutes";

/** Tells whether the user has opened the drawer, or any screen after `launchRoute`. */
function hasLeftRoute(navigation, launchRoute) {
  const { key, state: drawerState } = getTopRoute(navigation);
  return key !== launchRoute.key || drawerState?.history?.length > 1;
}

/**
 * Reopens the application form if Android killed the app while its camera was open. If the user has
 * navigated or an offer has arrived before recoverPhoto resolves, the photo is only uploaded.
 */
function useRecoveredPhotoNavigation() {
  const navigation = useNavigation();
  const store = useStore();

  useEffect(() => {
    const launchRoute = getTopRoute(navigation);
    store.dispatch(recoverPhoto()).then((hasPhoto) => {
      if (!hasPhoto || selectOffer(store.getState())) return;
      if (!hasLeftRoute(navigation, launchRoute)) navigation.navigate("Application");
    });
  }, [store, navigation]);
}

function useNotificationNavigation() {
  const navigation = useNavigation();
  const { notifications } = useServices();

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        const route = getNotificationRoute(data);
        if (route) navigation.navigate(route.name, route.params);
      }),
    [notifications, navigation],
  );
}

/** Starts a booking to a location that the user tapped in another app. */
function useGeoUriNavigation() {
  const navigation = useNavigation();
  const { links } = useServices();

  useEffect(
    () =>
      links.subscribeToGeoUris((uri) =>
        navigation.push("PlanRide", { field: "destination", initialText: uri }),
      ),
    [links, navigation],
  );
}

/** Opens screens for events from outside the UI. At launch, a later hook's screen ends on top. */
export default function NavigationObserver() {
  useRestorePlannedTrip();
  useRideNavigation();
  useRecoveredPhotoNavigation();
  useNotificationNavigation();
  useGeoUriNavigation();
  return null;
}
