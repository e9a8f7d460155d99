import { useTranslation } from "react-i18next";
import PlaceSearch from "../../../components/places/PlaceSearch";
import { withRide } from "../../../components/screen/withRide";
import { getRideEndpoints } from "../../../utils/rides";
import SavedPlaceChips from "../../booking/saved/SavedPlaceChips";

function DestinationSearchScreen({ ride, navigation }) {
  const { t } = useTranslation("booking");
  const { pickup, destination: initialCenter } = getRideEndpoints(ride);

  function openEstimate(destination) {
    navigation.navigate("DestinationEstimate", { rideId: ride.id, destination });
  }

  return (
    <PlaceSearch
      title={t("change.destination")}
      label={t("common:destination")}
      origin={pickup}
      otherEndpoint={initialCenter}
      chips={<SavedPlaceChips onSelect={openEstimate} />}
      onSelect={openEstimate}
      onOpenMap={() => navigation.navigate("DestinationPin", { rideId: ride.id, initialCenter })}
    />
  );
}

export default withRide(DestinationSearchScreen, "booking:change.destination");
