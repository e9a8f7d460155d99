import { apiUrl } from "./apiUrl";
import * as appearance from "./appearance";
import * as backgroundTask from "./backgroundTask";
import * as connectivity from "./connectivity";
import * as layoutDirection from "./layoutDirection";
import * as links from "./links";
import * as location from "./location";
import * as locationTracker from "./locationTracker";
import * as map from "./map";
import * as notifications from "./notifications";
import * as photos from "./photos";
import * as scanner from "./scanner";
import * as tokenStorage from "./tokenStorage";

/** Browser stand-ins with the interfaces of the modules in app/services. */
export const browserServices = {
  apiUrl,
  appearance,
  backgroundTask,
  connectivity,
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
