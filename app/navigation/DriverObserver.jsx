import { DrawerActions, NavigationContainerRefContext } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useContext, useEffect } from "react";
import { Keyboard } from "react-native";
import { useSelector } from "react-redux";
import { selectCancelledJob } from "../store/driver/driverSlice";
import { selectOffer } from "../store/driver/offersSlice";
import { selectIsOnDuty } from "../store/driver/selectors";

function KeepAwake() {
  // Android rejects the deactivation when the activity has already been destroyed.
  useKeepAwake("driver", { suppressDeactivateWarnings: true });
  return null;
}

/** Brings the driver's screen to the front once for each `eventId`. */
function useOpenDriverScreen(eventId) {
  const rootNavigation = useContext(NavigationContainerRefContext);

  useEffect(() => {
    // Until the navigator is ready there is no route, and the app then opens on DriverHome.
    const routeName = eventId && rootNavigation.getCurrentRoute()?.name;
    if (!routeName) return;
    Keyboard.dismiss();
    if (routeName === "DriverHome") rootNavigation.dispatch(DrawerActions.closeDrawer());
    else rootNavigation.navigate("DriverJob", undefined, { pop: true });
  }, [eventId, rootNavigation]);
}

/** Shows a driver each new offer and cancellation, and keeps the display on while on duty. */
export default function DriverObserver() {
  const isOnDuty = useSelector(selectIsOnDuty);
  useOpenDriverScreen(useSelector(selectOffer)?.id);
  useOpenDriverScreen(useSelector(selectCancelledJob)?.id);
  return isOnDuty ? <KeepAwake /> : null;
}
