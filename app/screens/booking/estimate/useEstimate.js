import { useEstimateRideQuery } from "../../../api/generated/endpoints";
import { getCoordinate } from "../places/places";

export function buildTripBody({ pickup, destination }) {
  return { pickup: getCoordinate(pickup), destination: getCoordinate(destination) };
}

/** The estimate screen and the driver picker share one response for a trip. */
export function useEstimate(trip) {
  return useEstimateRideQuery({ body: buildTripBody(trip) }, { refetchOnMountOrArgChange: false });
}
