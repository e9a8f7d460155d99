import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { useServices } from "../hooks/useServices";
import { useRestorePlannedTrip } from "../screens/booking/drivers/plannedTrip";
import { useRideNavigation } from "../screens/ride/live/useRideNavigation";
import { recoverPhoto } from "../store/application/photoThunks";
import { getNotificationRoute } from "./notificationRoutes";

/** Reopens the application form if Android killed the app while its camera was open. */
function useRecoveredPhotoNavigation() {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(recoverPhoto()).then((hasPhoto) => hasPhoto && navigation.navigate("Application"));
  }, [dispatch, navigation]);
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
