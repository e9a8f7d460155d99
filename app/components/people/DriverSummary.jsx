import { StyleSheet } from "react-native";
import { describeVehicle, getDriverName } from "../../utils/rideText";
import Column from "../layout/Column";
import Row from "../layout/Row";
import Text from "../text/Text";
import Avatar from "./Avatar";
import PersonName from "./PersonName";
import Plate from "./Plate";
import Rating from "./Rating";
import RideCount from "./RideCount";

export default function DriverSummary({ driver }) {
  return (
    <Row>
      <Avatar name={driver.name} photoUrl={driver.photoUrl} size={52} />
      <Column isFlexible>
        <Row gap="small" canWrap style={styles.nameRow}>
          <PersonName name={getDriverName({ driver })} />
          <Rating rating={driver.rating} />
        </Row>
        <Text variant="secondary">{describeVehicle(driver)}</Text>
        <RideCount count={driver.rideCount} />
      </Column>
      <Plate plate={driver.plate} isLarge />
    </Row>
  );
}

const styles = StyleSheet.create({ nameRow: { rowGap: 0 } });
