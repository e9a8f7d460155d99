import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { RideState, Role } from "../../../api/generated/enums";
import Button from "../../../components/buttons/Button";
import MapCanvas from "../../../components/map/MapCanvas";
import Screen from "../../../components/screen/Screen";
import { withRide } from "../../../components/screen/withRide";
import Banner from "../../../components/status/Banner";
import { RADII } from "../../../constants/theme";
import { selectActiveRide } from "../../../store/rides/ridesSlice";
import { getRideEndpoints } from "../../../utils/rides";
import { isolateText } from "../../../utils/text";
import RideEndpoints from "../RideEndpoints";
import RideRoute from "../RideRoute";
import { getMapFocus } from "../mapFocus";
import FareBreakdown from "../receipt/FareBreakdown";
import RideFacts from "../receipt/RideFacts";
import ParticipantCard from "./ParticipantCard";
import RatingCard from "./RatingCard";
import RideHeadline from "./RideHeadline";

// A pin is drawn above its coordinate, so the map's top edge would clip it without this inset.
const MAP_TOP_INSET = 36;

function RideDetailScreen({ ride, navigation }) {
  const { t } = useTranslation("ride");
  const activeRide = useSelector((state) => selectActiveRide(state, Role.RIDER));
  const isRider = ride.viewerRole === Role.RIDER;
  const isCompleted = ride.state === RideState.COMPLETED;
  const cancelActor = ride.cancelledBy === ride.viewerRole ? "viewer" : ride.cancelledBy;

  return (
    <Screen
      header={{ title: t("detail.title") }}
      footer={
        isRider &&
        !activeRide && (
          <Button
            title={t("detail.bookAgain")}
            icon="repeat"
            onPress={() => navigation.navigate("Estimate", getRideEndpoints(ride))}
          />
        )
      }
    >
      <View style={styles.map}>
        <MapCanvas focus={getMapFocus(ride)} topInset={MAP_TOP_INSET} isInteractive={false}>
          <RideRoute ride={ride} />
        </MapCanvas>
      </View>
      <RideHeadline ride={ride} />
      {cancelActor && (
        <Banner
          icon="close-circle"
          tone="neutral"
          title={t(`detail.cancelledBy.${cancelActor}`)}
          message={ride.cancelNote && isolateText(ride.cancelNote)}
        />
      )}
      {ride.riderLeftAt && <Banner icon="exit" title={t("detail.left")} />}
      {isCompleted && isRider && <RatingCard ride={ride} />}
      <RideEndpoints ride={ride} />
      <ParticipantCard ride={ride} />
      {isCompleted && <RideFacts ride={ride} />}
      {isCompleted && <FareBreakdown ride={ride} />}
    </Screen>
  );
}

export default withRide(RideDetailScreen, "ride:detail.title");

const styles = StyleSheet.create({
  map: { height: 180, borderRadius: RADII.banner, overflow: "hidden" },
});
