import { useEstimateRideQuery } from "../../api/generated/endpoints";
import { getCoordinate } from "../../components/places/places";

export function buildTripBody({ pickup, destination }) {
  return { pickup: getCoordinate(pickup), destination: getCoordinate(destination) };
}

/** Does not refetch on mount, so DriverPickerScreen reuses EstimateScreen's response for `trip`. */
export function useEstimate(trip) {
  return useEstimateRideQuery({ body: buildTripBody(trip) }, { refetchOnMountOrArgChange: false });
}
