import { useFocusEffect } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useDebounce } from "use-debounce";
import { getLocalizedText } from "../../utils/format";
import { CountryIllustration } from "../art/placeIllustrations";
import Chip from "../buttons/Chip";
import ChipRow from "../buttons/ChipRow";
import Divider from "../layout/Divider";
import ListRow from "../lists/ListRow";
import RecentPlaceList from "./RecentPlaceList";
import SearchEmptyState from "./SearchEmptyState";
import SearchResults from "./SearchResults";

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_DELAY_MS = 300;
const MAX_RECENT_COUNT = 6;

/** The props of a text input whose value is PlaceSuggestions' `text`. */
export const SEARCH_INPUT_PROPS = {
  autoCorrect: false,
  autoComplete: "off",
  enterKeyHint: "search",
  maxLength: 1000,
};

function dismissKeyboardOnBlur() {
  return () => Keyboard.dismiss();
}

/**
 * The content below a place search field: a map chip, further `chips`, and the results for `text`.
 * Below MIN_QUERY_LENGTH it lists `currentPlace`, if given, and recent places.
 */
export default function PlaceSuggestions({
  text,
  origin,
  otherEndpoint,
  currentPlace,
  chips,
  onSelect,
  onOpenMap,
}) {
  const { t } = useTranslation("places");
  const query = text.trim();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_DELAY_MS);
  useFocusEffect(dismissKeyboardOnBlur);

  return (
    <>
      <ChipRow>
        <Chip icon="map" title={t("chooseOnMap")} onPress={onOpenMap} />
        {chips}
      </ChipRow>
      {query.length >= MIN_QUERY_LENGTH ? (
        <SearchResults
          query={query}
          debouncedQuery={debouncedQuery.length >= MIN_QUERY_LENGTH ? debouncedQuery : null}
          origin={origin}
          onSelect={onSelect}
        />
      ) : (
        <>
          {currentPlace && (
            <>
              <ListRow
                icon="locate"
                title={t("currentLocation")}
                subtitle={getLocalizedText(currentPlace.names)}
                onPress={() => onSelect(currentPlace)}
              />
              <Divider />
            </>
          )}
          <RecentPlaceList
            title={t("recentTitle")}
            maxCount={MAX_RECENT_COUNT}
            origin={origin}
            otherEndpoint={otherEndpoint}
            emptyState={
              <SearchEmptyState
                Illustration={CountryIllustration}
                title={t("search.promptTitle")}
                message={t("search.promptMessage")}
              />
            }
            onSelect={onSelect}
          />
        </>
      )}
    </>
  );
}
