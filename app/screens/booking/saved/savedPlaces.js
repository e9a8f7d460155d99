import { useListSavedPlacesQuery } from "../../../api/generated/endpoints";
import { SavedPlaceKind } from "../../../api/generated/enums";
import { isSamePlace } from "../../../components/places/places";
import { i18n } from "../../../locales/i18n";

export const SAVED_PLACE_ICONS = {
  [SavedPlaceKind.HOME]: "home",
  [SavedPlaceKind.WORK]: "briefcase",
  [SavedPlaceKind.OTHER]: "star",
};

/** Does not refetch on mount, because QueryObserver keeps the list current. */
export function useSavedPlaces() {
  return useListSavedPlacesQuery(undefined, { refetchOnMountOrArgChange: false });
}

/** Returns the saved place at the location of `place`, if there is one. */
export function useSavedPlaceAt(place) {
  return useSavedPlaces().currentData?.items.find((savedPlace) => isSamePlace(savedPlace, place));
}

export function getSavedPlaceTitle({ kind, label }) {
  return label ?? i18n.t(`places:saved.kinds.${kind}`);
}

/** Returns home, work and the other places. An unset home or work is `{ kind }`, without an ID. */
export function includeUnsetPlaces(savedPlaces) {
  const fixedPlaces = [SavedPlaceKind.HOME, SavedPlaceKind.WORK].map(
    (kind) => savedPlaces.find((savedPlace) => savedPlace.kind === kind) ?? { kind },
  );
  return [...fixedPlaces, ...savedPlaces.filter(({ kind }) => kind === SavedPlaceKind.OTHER)];
}
