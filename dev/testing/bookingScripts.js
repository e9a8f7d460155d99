import { buildPage } from "./factories";
import { POSITION } from "./fakeServices";
import { buildRiderRide } from "./rideFactories";

const AREAS = { en: "Beirut", ar: "بيروت" };

export const WORK = {
  id: "place-1",
  kind: "work",
  label: null,
  note: null,
  lat: 33.8868,
  lng: 35.5197,
  names: { en: "Sassine Square", ar: "Sassine Square" },
  areas: AREAS,
};
export const BADARO = buildPlace("Badaro", { lat: 33.874, lng: 35.516 });

export function buildPlace(name, { lat, lng } = WORK) {
  const names = { en: name, ar: name };
  return {
    lat,
    lng,
    kind: "street",
    distanceMeters: null,
    name,
    names,
    area: AREAS.en,
    areas: AREAS,
  };
}

/** An entry of the driver picker. By default it is the driver of buildRiderRide. */
export function buildNearbyDriver(overrides) {
  const { driver } = buildRiderRide("requested");
  return { ...driver, lat: 33.892, lng: 35.488, heading: 0, etaSeconds: 180, ...overrides };
}

/** Scripts `server` for a rider who has WORK saved, no rides and one driver nearby. */
export function serveBooking({ setResponse }) {
  setResponse("GET /me/saved-places", buildPage([WORK]));
  setResponse("GET /rides", buildPage());
  setResponse("GET /rides/active", { ride: null });
  setResponse("GET /drivers/nearby", buildPage([buildNearbyDriver()]));
  setResponse("GET /places/reverse", { ...buildPlace("Hamra Street", POSITION), isCovered: true });
  setResponse("GET /places", buildPage([BADARO]));
  setResponse("POST /estimates", buildRiderRide("requested"));
}
