import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../components/buttons/Button";
import Chip from "../../components/buttons/Chip";
import ChipRow from "../../components/buttons/ChipRow";
import IconButton from "../../components/buttons/IconButton";
import ListRow from "../../components/lists/ListRow";
import RecentPlaceList from "../../components/places/RecentPlaceList";
import QueryContent from "../../components/status/QueryContent";
import Skeleton from "../../components/status/Skeleton";
import { SIZES } from "../../constants/theme";
import { useWindowSizes } from "../../hooks/useWindowSizes";
import {
  getSavedPlaceTitle,
  includeUnsetPlaces,
  SAVED_PLACE_ICONS,
  useSavedPlaces,
} from "./saved/savedPlaces";

function SavedPlaceShortcuts({ isDisabled, onSelect }) {
  const { t } = useTranslation("places");
  const navigation = useNavigation();
  const query = useSavedPlaces();

  function renderChip(savedPlace) {
    const { id, kind } = savedPlace;
    return (
      <Chip
        key={id ?? kind}
        icon={SAVED_PLACE_ICONS[kind]}
        title={id ? getSavedPlaceTitle(savedPlace) : t(`saved.addKinds.${kind}`)}
        isDisabled={isDisabled}
        onPress={() =>
          id ? onSelect(savedPlace) : navigation.navigate("AddressSearch", { savedPlace })
        }
      />
    );
  }

  return (
    <QueryContent
      query={query}
      skeleton={<Skeleton rowCount={1} rowHeight={SIZES.touchTarget} />}
      isCompact
    >
      {({ items }) => (
        <ChipRow>
          {includeUnsetPlaces(items).map(renderChip)}
          <IconButton
            icon="add"
            label={t("saved.title")}
            variant="neutral"
            onPress={() => navigation.navigate("SavedPlaces")}
          />
        </ChipRow>
      )}
    </QueryContent>
  );
}

/** The search button, saved places and recent places. `location` is from useCurrentLocation. */
export default function BookingShortcuts({ location, isDisabled }) {
  const { t } = useTranslation("booking");
  const navigation = useNavigation();
  const { isTall } = useWindowSizes();
  const { position, place: pickup, problem } = location;
  const firstField = problem ? "pickup" : "destination";

  function selectDestination(destination) {
    if (pickup) navigation.navigate("Estimate", { pickup, destination });
    else navigation.navigate("PlanRide", { destination, field: "pickup" });
  }

  return (
    <>
      <Button
        icon="search"
        title={t(`plan.placeholders.${firstField}`)}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate("PlanRide", { field: firstField })}
        style={styles.searchButton}
      />
      <SavedPlaceShortcuts isDisabled={isDisabled} onSelect={selectDestination} />
      <RecentPlaceList
        maxCount={isTall ? 2 : 1}
        origin={position}
        otherEndpoint={pickup}
        emptyState={
          <ListRow
            icon="time-outline"
            title={t("home.noRidesTitle")}
            subtitle={t("home.noRidesMessage")}
          />
        }
        isDisabled={isDisabled}
        onSelect={selectDestination}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchButton: { justifyContent: "flex-start" },
});
