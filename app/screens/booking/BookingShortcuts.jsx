import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import Touchable from "../../components/buttons/Touchable";
import Card from "../../components/layout/Card";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import ListRow from "../../components/lists/ListRow";
import QueryContent from "../../components/status/QueryContent";
import Skeleton from "../../components/status/Skeleton";
import Icon from "../../components/text/Icon";
import IconDisc from "../../components/text/IconDisc";
import Text from "../../components/text/Text";
import { RADII, SIZES, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import RecentPlaceList from "./places/RecentPlaceList";
import {
  getSavedPlaceTitle,
  includeUnsetPlaces,
  SAVED_PLACE_ICONS,
  useSavedPlaces,
} from "./saved/savedPlaces";

const TALL_SCREEN_HEIGHT = 760;

function SearchButton({ title, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[styles.searchButton, { borderColor: colors.brand, backgroundColor: colors.surface }]}
      {...touchableProps}
    >
      <Row>
        <Icon name="search" color="brand" />
        <Text variant="subheading" numberOfLines={1}>
          {title}
        </Text>
      </Row>
    </Touchable>
  );
}

function SavedPlaceShortcuts({ isDisabled, onSelect }) {
  const { t } = useTranslation("places");
  const { colors } = useTheme();
  const navigation = useNavigation();
  const query = useSavedPlaces();

  function renderCard(savedPlace) {
    const { id, kind } = savedPlace;
    return (
      <Card
        key={id ?? kind}
        isDisabled={isDisabled}
        onPress={() =>
          id ? onSelect(savedPlace) : navigation.navigate("AddressSearch", { savedPlace })
        }
        style={styles.placeCard}
      >
        <Row gap="small">
          <IconDisc name={SAVED_PLACE_ICONS[kind]} tone={id ? "brand" : "neutral"} size={36} />
          <Column style={styles.placeTitle}>
            <Text variant="label" numberOfLines={1}>
              {getSavedPlaceTitle(savedPlace)}
            </Text>
            {!id && <Text variant="caption">{t("saved.addShort")}</Text>}
          </Column>
        </Row>
      </Card>
    );
  }

  return (
    <QueryContent query={query} skeleton={<Skeleton rowCount={1} />} isCompact>
      {({ items }) => (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          tabIndex={0}
          style={styles.placeList}
          contentContainerStyle={styles.placeCards}
        >
          {includeUnsetPlaces(items).map(renderCard)}
          <Touchable
            label={t("saved.title")}
            isDisabled={isDisabled}
            onPress={() => navigation.navigate("SavedPlaces")}
            style={[styles.addCard, { borderColor: colors.brand }]}
          >
            <Icon name="add" color="brandText" />
          </Touchable>
        </ScrollView>
      )}
    </QueryContent>
  );
}

/** The search button, saved places and recent places. `location` is from useCurrentLocation. */
export default function BookingShortcuts({ location, isDisabled }) {
  const { t } = useTranslation("booking");
  const navigation = useNavigation();
  const isTallScreen = useWindowDimensions().height >= TALL_SCREEN_HEIGHT;
  const { position, place: pickup, problem } = location;
  const firstField = problem ? "pickup" : "destination";

  function selectDestination(destination) {
    if (pickup) navigation.navigate("Estimate", { pickup, destination });
    else navigation.navigate("PlanRide", { destination, field: "pickup" });
  }

  return (
    <>
      <SearchButton
        title={t(`plan.placeholders.${firstField}`)}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate("PlanRide", { field: firstField })}
      />
      <SavedPlaceShortcuts isDisabled={isDisabled} onSelect={selectDestination} />
      <RecentPlaceList
        maxCount={isTallScreen ? 2 : 1}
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
  searchButton: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.gutter,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  placeList: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  placeCards: { flexGrow: 1, gap: SPACING.small, paddingHorizontal: SPACING.gutter },
  placeCard: { flexGrow: 1, paddingHorizontal: SPACING.small, paddingVertical: SPACING.tiny },
  placeTitle: { maxWidth: 140 },
  addCard: {
    width: SIZES.button,
    minHeight: SIZES.button,
    alignItems: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADII.card,
  },
});
