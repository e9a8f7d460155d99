import * as application from "./application";
import * as chat from "./chat";
import * as core from "./core";
import * as counter from "./counter";
import * as deliveries from "./deliveries";
import * as driver from "./driver";
import * as notifications from "./notifications";
import * as rewards from "./rewards";
import * as rides from "./rides";
import * as support from "./support";

/**
 * A feature exports `persistedSlices`, which survive a restart, `transientSlices`, which do not,
 * and `listenerRegistrars`, which receive the listener middleware's `startListening`.
 */
export const FEATURES = [
  core,
  rides,
  driver,
  chat,
  rewards,
  counter,
  deliveries,
  application,
  support,
  notifications,
];
