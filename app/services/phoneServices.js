import * as appearance from "./appearance";
import * as backgroundTask from "./backgroundTask";
import { createConnectivity } from "./connectivity";
import * as layoutDirection from "./layoutDirection";
import * as links from "./links";
import * as location from "./location";
import * as locationTracker from "./locationTracker";
import * as map from "./map";
import * as notifications from "./notifications";
import * as photos from "./photos";
import * as scanner from "./scanner";
import * as tokenStorage from "./tokenStorage";

/** Returns the services that App needs from the phone, for the server at `apiUrl`. */
export function createPhoneServices(apiUrl) {
  if (!apiUrl) throw new Error("apiUrl is empty: set EXPO_PUBLIC_API_URL when building the app");
  return {
    apiUrl,
    appearance,
    backgroundTask,
    connectivity: createConnectivity(apiUrl),
    layoutDirection,
    links,
    location,
    locationTracker,
    map,
    notifications,
    photos,
    scanner,
    tokenStorage,
  };
}
