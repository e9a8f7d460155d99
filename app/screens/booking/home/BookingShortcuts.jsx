import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import ListRow from "../../../components/lists/ListRow";
import RecentPlaceList from "../places/RecentPlaceList";
import SavedPlaceShortcuts from "./SavedPlaceShortcuts";
import SearchButton from "./SearchButton";

const TALL_SCREEN_HEIGHT = 760;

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
