import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import TukTukSide from "../../../components/art/TukTukSide";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import Screen from "../../../components/screen/Screen";
import { withRide } from "../../../components/screen/withRide";
import Amount from "../../../components/text/Amount";
import Text from "../../../components/text/Text";
import { SPACING } from "../../../constants/theme";
import { useWindowSizes } from "../../../hooks/useWindowSizes";
import { rideOutcomeSeen } from "../../../store/rides/ridesSlice";
import { getDriverName } from "../../../utils/rideText";
import RideEndpoints from "../RideEndpoints";
import FareBreakdown from "./FareBreakdown";
import LostItemRow from "./LostItemRow";
import ReceiptActions from "./ReceiptActions";
import RidePoints from "./RidePoints";
import StarRating from "./StarRating";
import { describeTrip } from "./receiptText";
import { useRideRating } from "./useRideRating";

/** @import { RiderRide } from "../../../api/generated/types" */

/** @param {{ ride: RiderRide }} props */
function ReceiptScreen({ ride, navigation }) {
  const { t } = useTranslation("ride");
  const { isTall } = useWindowSizes();
  const dispatch = useDispatch();
  const { starProps, canSend, sendRating } = useRideRating(ride, closeReceipt);

  useEffect(
    () => navigation.addListener("beforeRemove", () => dispatch(rideOutcomeSeen(ride.id))),
    [navigation, dispatch, ride.id],
  );

  function closeReceipt() {
    // A second tap during the closing animation would call `goBack` on the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = canSend ? (
    <Row>
      <Button
        title={t("rating.skip")}
        variant="secondary"
        onPress={closeReceipt}
        style={styles.skip}
      />
      <Button title={t("rating.send")} onPress={sendRating} style={styles.send} />
    </Row>
  ) : (
    <Button title={t("common:actions.done")} onPress={closeReceipt} />
  );

  return (
    <Screen header={{ navigationButton: "none", title: t("receipt.title") }} footer={footer}>
      <Column gap="small">
        <Column align="center">
          {isTall && <TukTukSide color={ride.driver.vehicleColour} width={104} />}
          <Text variant="secondary" isCentered>
            {t("receipt.paidTo", { name: getDriverName(ride) })}
          </Text>
          <Amount amountLbp={ride.finalFareLbp} variant={isTall ? "display" : "amount"} />
          <Text variant="secondary" isCentered>
            {describeTrip(ride)}
          </Text>
        </Column>
        <RidePoints ride={ride} />
        <Card variant="panel" style={!isTall && styles.compactCard}>
          <StarRating {...starProps} />
        </Card>
        {isTall && (
          <>
            <RideEndpoints ride={ride} hasAreas={false} />
            <Divider />
          </>
        )}
        <FareBreakdown ride={ride} />
        <ReceiptActions ride={ride} />
        <LostItemRow ride={ride} />
        {/* On a short screen, long addresses above the actions would push those out of view. */}
        {!isTall && <RideEndpoints ride={ride} />}
      </Column>
    </Screen>
  );
}

export default withRide(ReceiptScreen, "ride:receipt.title");

const styles = StyleSheet.create({
  compactCard: { paddingVertical: SPACING.tiny },
  skip: { flex: 1 },
  send: { flex: 2 },
});
