import Chip from "../../../components/buttons/Chip";
import { getSavedPlaceTitle, SAVED_PLACE_ICONS, useSavedPlaces } from "./savedPlaces";

export default function SavedPlaceChips({ onSelect }) {
  const savedPlaces = useSavedPlaces().currentData?.items ?? [];
  return savedPlaces.map((savedPlace) => (
    <Chip
      key={savedPlace.id}
      icon={SAVED_PLACE_ICONS[savedPlace.kind]}
      title={getSavedPlaceTitle(savedPlace)}
      onPress={() => onSelect(savedPlace)}
    />
  ));
}
