import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import { useServices } from "../hooks/useServices";
import { selectHasRole } from "../store/core/sessionSlice";
import { getNotificationRoute } from "./notificationRoutes";

/** Opens the screen of a tapped notification. It mounts last, so that this screen ends on top. */
export default function NotificationObserver() {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const isStoreOwner = useSelector((state) => selectHasRole(state, "store"));

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        const route = getNotificationRoute(data, isStoreOwner);
        if (route) navigation.navigate(route.name, route.params);
      }),
    [notifications, navigation, isStoreOwner],
  );

  return null;
}
