import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Avatar from "../../../components/Avatar";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import DriverSummary from "../../../components/DriverSummary";
import ListRow from "../../../components/ListRow";
import Row from "../../../components/Row";
import Screen from "../../../components/Screen";
import MapCanvas from "../../../components/map/MapCanvas";
import { RADII, SPACING } from "../../../constants/theme";
import { getRiderName } from "../../../utils/rideText";
import { isolateText } from "../../../utils/text";
import RideEndpoints from "../RideEndpoints";
import RideRoute from "../RideRoute";
import { getMapFocus } from "../mapFocus";
import FareBreakdown from "../receipt/FareBreakdown";
import RideFacts from "../receipt/RideFacts";
import RatingCard from "./RatingCard";
import RideHeadline from "./RideHeadline";

export default function RideDetailScreen({ ride, navigation }) {
  const { t } = useTranslation("trip");
  const isRider = ride.viewerRole === "rider";
  const isCompleted = ride.state === "completed";
  const cancelActor = ride.cancelledBy === ride.viewerRole ? "viewer" : ride.cancelledBy;

  const footer = (
    <Row>
      <Button
        title={t("chat:title")}
        icon="chatbubble-ellipses"
        variant="secondary"
        onPress={() => navigation.navigate("Chat", { rideId: ride.id })}
        style={styles.action}
      />
      <Button
        title={t("detail.getHelp")}
        icon="help-buoy"
        variant="secondary"
        onPress={() => navigation.navigate("NewTicket", { rideId: ride.id })}
        style={styles.action}
      />
    </Row>
  );

  return (
    <Screen header={{ title: t("detail.title") }} footer={footer}>
      <View style={styles.map}>
        <MapCanvas focus={getMapFocus(ride)} topInset={SPACING.large} isInteractive={false}>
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
      <RideEndpoints ride={ride} />
      {isCompleted && <RideFacts ride={ride} />}
      <Card>
        {isRider ? (
          <DriverSummary driver={ride.driver} />
        ) : (
          <ListRow
            leading={<Avatar name={ride.riderName} />}
            title={getRiderName(ride)}
            subtitle={t("roles.rider")}
          />
        )}
      </Card>
      {isCompleted && isRider && <RatingCard ride={ride} />}
      {isCompleted && <FareBreakdown ride={ride} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 180, borderRadius: RADII.banner, overflow: "hidden" },
  action: { flex: 1 },
});
