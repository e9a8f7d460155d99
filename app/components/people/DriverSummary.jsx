import { useTranslation } from "react-i18next";
import { describeVehicle } from "../../utils/rideText";
import { getFirstName } from "../../utils/text";
import TukTukSide from "../art/TukTukSide";
import Column from "../layout/Column";
import Row from "../layout/Row";
import Text from "../text/Text";
import Avatar from "./Avatar";
import PersonName from "./PersonName";
import Plate from "./Plate";
import Rating from "./Rating";

export default function DriverSummary({ driver }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Avatar name={driver.name} />
      <Column isFlexible>
        <PersonName name={getFirstName(driver.name) || t("ride:roles.driver")} />
        <Row gap="tiny" canWrap>
          <Rating rating={driver.rating} />
          <Text aria-hidden variant="secondary">
            ·
          </Text>
          <Text variant="secondary">{describeVehicle(driver)}</Text>
        </Row>
      </Column>
      <Column align="center">
        <TukTukSide color={driver.vehicleColour} width={64} />
        <Plate plate={driver.plate} />
      </Column>
    </Row>
  );
}
