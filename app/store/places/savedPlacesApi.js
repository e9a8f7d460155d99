import { api } from "../../api/generated/endpoints";
import { dispatchResponse } from "../requests";

function storeSavedPlace(savedPlace) {
  return api.util.updateQueryData("listSavedPlaces", undefined, ({ items }) => {
    const index = items.findIndex(({ id }) => id === savedPlace.id);
    if (index === -1) items.push(savedPlace);
    else items[index] = savedPlace;
  });
}

function removeSavedPlace(_result, { savedPlaceId }) {
  return api.util.updateQueryData("listSavedPlaces", undefined, (page) => {
    page.items = page.items.filter(({ id }) => id !== savedPlaceId);
  });
}

// Each mutation also refetches the list. If that refetch failed, a shortcut would still book the
// old address, so the cached list is updated from the response.
export const SAVED_PLACE_ENDPOINTS = {
  createSavedPlace: { onQueryStarted: dispatchResponse(storeSavedPlace) },
  updateSavedPlace: { onQueryStarted: dispatchResponse(storeSavedPlace) },
  deleteSavedPlace: { onQueryStarted: dispatchResponse(removeSavedPlace) },
};
