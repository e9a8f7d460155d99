import { useNavigation } from "@react-navigation/native";
import { useSavedPlaceAt } from "./saved/savedPlaces";

/**
 * @typedef {object} Trip The route params of the booking screens.
 * @property {import("../../components/places/places").Place} pickup
 * @property {import("../../components/places/places").Place} destination
 * @property {{ pickupNote?: string, passenger?: { name: string, phone: string } }} [details]
 */

/** Opens the planner with the `pickup` or `destination` field of a Trip active. */
function editEndpoint(navigation, { pickup, destination, details }, field) {
  navigation.popTo("PlanRide", { pickup, destination, details, field });
}

/** Returns `editEndpoint` for `trip`, without a saved place's note, which fits no other pickup. */
export function useEditEndpoint(trip) {
  const navigation = useNavigation();
  const savedNote = useSavedPlaceAt(trip.pickup)?.note;
  const { pickupNote, ...otherDetails } = trip.details;
  const details = pickupNote === savedNote ? otherDetails : trip.details;
  return (field) => editEndpoint(navigation, { ...trip, details }, field);
}

/** Asks for the missing endpoint of `trip`, or opens its estimate above the planner. */
export function continuePlanning(navigation, trip) {
  editEndpoint(navigation, trip, trip.pickup ? "destination" : "pickup");
  if (trip.pickup && trip.destination) navigation.navigate("Estimate", trip);
}
