import { useState } from "react";
import { useTranslation } from "react-i18next";
import SearchField from "../forms/SearchField";
import Screen from "../screen/Screen";
import Spinner from "../status/Spinner";
import PlaceSuggestions, { SEARCH_INPUT_PROPS } from "./PlaceSuggestions";

/** A screen with one search field. `suggestionProps` go to PlaceSuggestions. */
export default function PlaceSearch({ title, label, placeholder, isLoading, ...suggestionProps }) {
  const { t } = useTranslation("places");
  const [text, setText] = useState("");
  return (
    <Screen header={{ title }}>
      <SearchField
        {...SEARCH_INPUT_PROPS}
        label={label}
        placeholder={placeholder ?? t("search.placeholder")}
        value={text}
        onChangeText={setText}
        autoFocus
      />
      {isLoading ? <Spinner /> : <PlaceSuggestions text={text} {...suggestionProps} />}
    </Screen>
  );
}
