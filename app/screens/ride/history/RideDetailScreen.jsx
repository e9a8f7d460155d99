import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { RideCancelReason, RideState, Role } from "../../../api/generated/enums";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import ListRow from "../../../components/lists/ListRow";
import MapCanvas from "../../../components/map/MapCanvas";
import Avatar from "../../../components/people/Avatar";
import DriverSummary from "../../../components/people/DriverSummary";
import Screen from "../../../components/screen/Screen";
import { withRide } from "../../../components/screen/withRide";
import Banner from "../../../components/status/Banner";
import { RADII } from "../../../constants/theme";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectActiveRide } from "../../../store/rides/ridesSlice";
import { getRiderName } from "../../../utils/rideText";
import { getRideEndpoints, hasChatExpired, isRideRedacted } from "../../../utils/rides";
import { isolateText } from "../../../utils/text";
import RideEndpoints from "../RideEndpoints";
import RideRoute from "../RideRoute";
import FareBreakdown from "../receipt/FareBreakdown";
import LostItemRow from "../receipt/LostItemRow";
import ReceiptActions, { ReceiptButton } from "../receipt/ReceiptActions";
import RidePoints from "../receipt/RidePoints";
import StarRating from "../receipt/StarRating";
import { useRideRating } from "../receipt/useRideRating";
import RideHeadline from "./RideHeadline";

/** @import { Ride } from "../../../utils/rides" */

// A label is drawn above its coordinate, so the map's top edge would clip it without this inset.
const MAP_TOP_INSET = 8;

function getCancellationCause({ cancelReason, cancelledBy, viewerRole }) {
  if (cancelReason === RideCancelReason.DRIVER_SILENT) return "silence";
  return cancelledBy === viewerRole ? "viewer" : cancelledBy;
}

function RatingCard({ ride }) {
  const { t } = useTranslation("ride");
  const { starProps, canSend, sendRating } = useRideRating(ride);
  return (
    <Card variant="panel">
      <StarRating {...starProps} />
      {canSend && (
        <Button title={t("rating.send")} variant="surface" isCompact onPress={sendRating} />
      )}
    </Card>
  );
}

function Counterpart({ ride }) {
  if (ride.viewerRole === Role.RIDER) return <DriverSummary driver={ride.driver} />;
  if (isRideRedacted(ride)) return null;
  return <ListRow leading={<Avatar name={ride.riderName} />} title={getRiderName(ride)} />;
}

/** @param {{ ride: Ride }} props */
function RideDetailScreen({ ride, navigation }) {
  const { t } = useTranslation("ride");
  const activeRide = useSelector((state) => selectActiveRide(state, Role.RIDER));
  const nowMs = useServerNow();
  const isRider = ride.viewerRole === Role.RIDER;
  const isCompleted = ride.state === RideState.COMPLETED;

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
        <MapCanvas focus={ride.route} topInset={MAP_TOP_INSET} isInteractive={false}>
          <RideRoute ride={ride} />
        </MapCanvas>
      </View>
      <RideHeadline ride={ride} viewerRole={ride.viewerRole} />
      {ride.cancelledBy && (
        <Banner
          icon="close-circle"
          tone="neutral"
          title={t(`detail.cancelledBy.${getCancellationCause(ride)}`)}
          message={ride.cancelNote && isolateText(ride.cancelNote)}
        />
      )}
      {ride.riderLeftAt && <Banner icon="exit" title={t(`detail.left.${ride.viewerRole}`)} />}
      <RideEndpoints ride={ride} />
      <Divider />
      {isCompleted && <FareBreakdown ride={ride} />}
      {isCompleted && isRider && <RidePoints ride={ride} />}
      <Counterpart ride={ride} />
      <LostItemRow ride={ride} />
      {isCompleted && isRider && <RatingCard ride={ride} />}
      <ReceiptActions ride={ride}>
        {!hasChatExpired(ride, nowMs) && (
          <ReceiptButton
            title={t("chat:title")}
            icon="chatbubble-ellipses"
            onPress={() => navigation.navigate("Chat", { rideId: ride.id })}
          />
        )}
      </ReceiptActions>
    </Screen>
  );
}

export default withRide(RideDetailScreen, "ride:detail.title");

const styles = StyleSheet.create({
  map: { height: 180, borderRadius: RADII.banner, overflow: "hidden" },
});
