import { buildPage } from "./factories";

/** Makes the scripted `server` respond with the rider's `ride`, without sending an event. */
export function serveRide(server, ride) {
  server.setResponse("GET /rides", buildPage(ride.acceptedAt ? [ride] : []));
  server.setResponse("GET /rides/active", { ride: ride.endedAt ? null : ride });
  server.setResponse(`GET /rides/${ride.id}`, ride);
  return ride;
}

export function publishRide(server, ride) {
  server.emitEvent("ride:update", serveRide(server, ride));
}
