import { useFocusEffect } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import Chip from "../../../components/Chip";
import ChipRow from "../../../components/ChipRow";
import Column from "../../../components/Column";
import Divider from "../../../components/Divider";
import ListRow from "../../../components/ListRow";
import Text from "../../../components/Text";
import { SPACING } from "../../../constants/theme";
import { getLocalizedText } from "../../../utils/format";
import RecentDestinations from "./RecentDestinations";
import SearchResults from "./SearchResults";

const MIN_QUERY_LENGTH = 2;
const MAX_RECENT_COUNT = 6;

/** The props of a text input whose value is PlaceSuggestions' `text`. */
export const SEARCH_INPUT_PROPS = {
  autoCorrect: false,
  autoComplete: "off",
  enterKeyHint: "search",
  maxLength: 200,
};

function dismissKeyboardOnBlur() {
  return () => Keyboard.dismiss();
}

/**
 * The ways to choose a place under a search field: the map, further `chips`, and the results for
 * `text`. Without text it offers `currentPlace`, if given, and recent destinations.
 */
export default function PlaceSuggestions({
  text,
  origin,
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
          <Column gap="small">
            <Text role="heading" variant="secondary" weight="semiBold">
              {t("recent.title")}
            </Text>
            <RecentDestinations maxCount={MAX_RECENT_COUNT} origin={origin} onSelect={onSelect} />
          </Column>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chipRow: { marginHorizontal: -SPACING.gutter },
});
