import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Role } from "../../../api/generated/enums";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Row from "../../../components/layout/Row";
import ListRow from "../../../components/lists/ListRow";
import Avatar from "../../../components/people/Avatar";
import DriverSummary from "../../../components/people/DriverSummary";
import { getRiderName } from "../../../utils/rideText";

/** The ride's other participant, with links to the ride's chat and to a help ticket about it. */
export default function ParticipantCard({ ride }) {
  const { t } = useTranslation("ride");
  const navigation = useNavigation();
  return (
    <Card>
      {ride.viewerRole === Role.RIDER ? (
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
