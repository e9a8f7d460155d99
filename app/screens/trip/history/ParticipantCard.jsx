import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Avatar from "../../../components/Avatar";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import DriverSummary from "../../../components/DriverSummary";
import ListRow from "../../../components/ListRow";
import Row from "../../../components/Row";
import { getRiderName } from "../../../utils/rideText";

/** The ride's other participant, with links to the ride's chat and to a help ticket about it. */
export default function ParticipantCard({ ride }) {
  const { t } = useTranslation("trip");
  const navigation = useNavigation();
  return (
    <Card>
      {ride.viewerRole === "rider" ? (
        <DriverSummary driver={ride.driver} />
      ) : (
        <ListRow
          leading={<Avatar name={ride.riderName} />}
          title={getRiderName(ride)}
          subtitle={t("roles.rider")}
        />
      )}
      <Row gap="small" canWrap>
        <Button
          title={t("chat:title")}
          icon="chatbubble-ellipses"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate("Chat", { rideId: ride.id })}
          style={styles.action}
        />
        <Button
          title={t("detail.getHelp")}
          icon="help-buoy"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate("NewTicket", { rideId: ride.id })}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
