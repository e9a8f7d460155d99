import { useState } from "react";
import { useTranslation } from "react-i18next";
import SearchField from "../../../components/forms/SearchField";
import PlaceSuggestions, { SEARCH_INPUT_PROPS } from "../../../components/places/PlaceSuggestions";
import { useCurrentLocation } from "../../../components/places/useCurrentLocation";
import Screen from "../../../components/screen/Screen";
import { getSavedPlaceTitle } from "./savedPlaces";

/** Opens SavedPlaceForm with the `savedPlace` route param and the selected `newAddress`. */
export default function AddressSearchScreen({ navigation, route }) {
  const { t } = useTranslation("places");
  const { savedPlace } = route.params;
  const [text, setText] = useState("");
  const { position, place } = useCurrentLocation();
  const initialCenter = savedPlace.id ? savedPlace : position;

  return (
    <Screen header={{ title: getSavedPlaceTitle(savedPlace) }}>
      <SearchField
        {...SEARCH_INPUT_PROPS}
        label={t("saved.address")}
        placeholder={t("search.placeholder")}
        value={text}
        onChangeText={setText}
        autoFocus
      />
      <PlaceSuggestions
        text={text}
        origin={position}
        currentPlace={place}
        onSelect={(newAddress) => navigation.popTo("SavedPlaceForm", { savedPlace, newAddress })}
        onOpenMap={() => navigation.navigate("AddressPin", { savedPlace, initialCenter })}
      />
    </Screen>
  );
}
