import { useFocusEffect } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import CountryIllustration from "../../../components/art/CountryIllustration";
import Chip from "../../../components/buttons/Chip";
import ChipRow from "../../../components/buttons/ChipRow";
import Divider from "../../../components/layout/Divider";
import ListRow from "../../../components/lists/ListRow";
import { SPACING } from "../../../constants/theme";
import { getLocalizedText } from "../../../utils/format";
import RecentPlaceList from "./RecentPlaceList";
import SearchEmptyState from "./SearchEmptyState";
import SearchResults from "./SearchResults";

const MIN_QUERY_LENGTH = 2;
const MAX_RECENT_COUNT = 6;

function dismissKeyboardOnBlur() {
  return () => Keyboard.dismiss();
}

/**
 * The ways to choose a place under a search field: the map, further `chips`, and the results for
 * `text`. Without text it offers `currentPlace`, if given, and recent places.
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
  useFocusEffect(dismissKeyboardOnBlur);

  return (
    <>
      <ChipRow style={styles.chipRow}>
        <Chip icon="map" title={t("chooseOnMap")} onPress={onOpenMap} />
        {chips}
      </ChipRow>
      {query.length >= MIN_QUERY_LENGTH ? (
        <SearchResults query={query} origin={origin} onSelect={onSelect} />
      ) : (
        <>
          {currentPlace && (
            <>
              <ListRow
                icon="locate"
                tone="brand"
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

const styles = StyleSheet.create({
  chipRow: { marginHorizontal: -SPACING.gutter },
});
