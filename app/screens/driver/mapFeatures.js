import { getJobEndpoints } from "../../utils/jobs";

const PIN_KINDS = {
  ride: { pickup: "pickup", destination: "destination" },
  delivery: { pickup: "store", destination: "customer" },
};

/** Returns the map's `pins`, the current leg's `route` and the next leg's `upcomingRoute`. */
export function buildMapFeatures({ name, offer, job }) {
  if (name === "idle" || name === "cancelled") return { pins: [] };
  const { type, route, approach } = offer ?? job;
  const { pickup, destination } = offer ?? getJobEndpoints(job);
  const pickupPin = { kind: PIN_KINDS[type].pickup, coordinate: pickup };
  const destinationPin = { kind: PIN_KINDS[type].destination, coordinate: destination };

  switch (name) {
    case "offer":
    case "toPickup":
    case "toStore":
      return { pins: [pickupPin], route: approach?.route, upcomingRoute: route };
    case "toDestination":
    case "toCustomer":
      return { pins: [destinationPin], route };
    case "pinEntry":
    case "orderReturn":
      return { pins: [pickupPin], upcomingRoute: route };
    default:
      return { pins: [destinationPin] };
  }
}
