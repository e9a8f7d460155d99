import Avatar from "../../components/Avatar";
import Column from "../../components/Column";
import Plate from "../../components/Plate";
import Rating from "../../components/Rating";
import Row from "../../components/Row";
import Text from "../../components/Text";
import TukTukSide from "../../components/art/TukTukSide";
import { describeVehicle, getDriverName } from "./rideText";

export default function DriverSummary({ ride }) {
  const { driver } = ride;
  return (
    <Row>
      <Avatar name={driver.name} size={52} />
      <Column isFlexible>
        <Text variant="label" numberOfLines={1}>
          {getDriverName(ride)}
        </Text>
        <Row gap="tiny">
          <Column>
            <Rating rating={driver.rating} />
          </Column>
          <Text variant="secondary" numberOfLines={1}>
            · {describeVehicle(driver)}
          </Text>
        </Row>
      </Column>
      <Column align="center">
        <TukTukSide color={driver.vehicleColour} width={64} />
        <Plate plate={driver.plate} />
      </Column>
    </Row>
  );
}
