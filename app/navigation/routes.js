import * as application from "../screens/application/routes";
import * as rider from "../screens/booking/routes";
import * as chat from "../screens/chat/routes";
import * as counter from "../screens/counter/routes";
import * as driver from "../screens/driver/routes";
import * as help from "../screens/help/routes";
import * as store from "../screens/orders/routes";
import * as rewards from "../screens/rewards/routes";
import * as trip from "../screens/ride/routes";
import * as settings from "../screens/settings/routes";

// In the order of the drawer's entries.
const FEATURES = [rider, driver, trip, chat, rewards, store, counter, application, help, settings];

function collectExports(exportName) {
  return FEATURES.flatMap((feature) => feature[exportName] ?? []);
}

/**
 * `{ name, component, icon, titleKey, role?, isHome? }`. A route with a `role` exists only for
 * users who have it. The app opens on the `isHome` route that was chosen last.
 */
export const DRAWER_ROUTES = collectExports("drawerRoutes");

/** `{ name, component, options? }`: screens above the drawer. */
export const STACK_ROUTES = collectExports("stackRoutes");

/** Stack routes that are also reachable before sign-in. */
export const PUBLIC_ROUTES = collectExports("publicRoutes");

/**
 * Components that stay mounted while a user is signed in and draw nothing. They navigate when
 * state changes, or subscribe to the queries that must be available offline.
 */
export const OBSERVERS = collectExports("observers");
