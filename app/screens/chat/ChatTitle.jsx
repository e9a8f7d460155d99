import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RideState, Role } from "../../api/generated/enums";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import Avatar from "../../components/people/Avatar";
import PersonName from "../../components/people/PersonName";
import Text from "../../components/text/Text";
import { useDriverPosition } from "../../hooks/useDriverPosition";
import { formatDuration, getLocalizedText } from "../../utils/format";
import { describeVehicle, getCounterpartName } from "../../utils/rideText";
import { joinDetails } from "../../utils/text";

export default function ChatTitle({ ride }) {
  const { t } = useTranslation("chat");
  const position = useDriverPosition(ride);
  const name = getCounterpartName(ride);
  const eta = ride.state === RideState.ACCEPTED && position && formatDuration(position.etaSeconds);
  return (
    <Row gap="small" style={styles.title}>
      <Avatar name={name} size={36} />
      <Column isFlexible>
        <View accessible role="heading">
          <PersonName name={name} />
        </View>
        <Text variant="caption" numberOfLines={1}>
          {ride.viewerRole === Role.RIDER
            ? joinDetails(describeVehicle(ride.driver), eta)
            : t("riderSubtitle", { destination: getLocalizedText(ride.destinationName) })}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
