import { useTranslation } from "react-i18next";
import PlaceSearch from "../../../components/places/PlaceSearch";
import { useCurrentLocation } from "../../../components/places/useCurrentLocation";
import { getSavedPlaceTitle } from "./savedPlaces";

/** Opens SavedPlaceForm with the `savedPlace` route param and the selected `newAddress`. */
export default function AddressSearchScreen({ navigation, route }) {
  const { t } = useTranslation("places");
  const { savedPlace } = route.params;
  const { position, place } = useCurrentLocation();
  const initialCenter = savedPlace.id ? savedPlace : position;

  return (
    <PlaceSearch
      title={getSavedPlaceTitle(savedPlace)}
      label={t("saved.address")}
      origin={position}
      currentPlace={place}
      onSelect={(newAddress) => navigation.popTo("SavedPlaceForm", { savedPlace, newAddress })}
      onOpenMap={() => navigation.navigate("AddressPin", { savedPlace, initialCenter })}
    />
  );
}
