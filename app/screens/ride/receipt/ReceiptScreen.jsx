import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import Screen from "../../../components/screen/Screen";
import { withRide } from "../../../components/screen/withRide";
import Amount from "../../../components/text/Amount";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { RADII, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";
import { rideOutcomeSeen } from "../../../store/rides/ridesSlice";
import { getDriverName } from "../../../utils/rideText";
import RideEndpoints from "../RideEndpoints";
import FareBreakdown from "./FareBreakdown";
import RideFacts from "./RideFacts";
import StarRating from "./StarRating";
import { useRideRating } from "./useRideRating";

/** @import { RiderRide } from "../../../api/generated/types" */

const CHECK_SIZE = 76;

/** @param {{ ride: RiderRide }} props */
function ReceiptScreen({ ride, navigation }) {
  const { t } = useTranslation("ride");
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { starProps, canSend, isSending, sendRating } = useRideRating(ride, closeReceipt);

  useEffect(
    () => navigation.addListener("beforeRemove", () => dispatch(rideOutcomeSeen(ride.id))),
    [navigation, dispatch, ride.id],
  );

  function closeReceipt() {
    // A slow rating response can arrive after the rider has closed the receipt.
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = canSend ? (
    <Row>
      <Button
        title={t("rating.skip")}
        variant="surface"
        onPress={closeReceipt}
        style={styles.skip}
      />
      <Button
        title={t("rating.send")}
        isLoading={isSending}
        onPress={sendRating}
        style={styles.send}
      />
    </Row>
  ) : (
    <Button title={t("common:actions.done")} onPress={closeReceipt} />
  );

  return (
    <Screen header={{ navigationButton: "none", title: t("receipt.title") }} footer={footer}>
      <Card style={styles.card}>
        <View
          style={[styles.check, { borderColor: colors.surface, backgroundColor: colors.success }]}
        >
          <Icon name="checkmark" size={40} color="white" />
        </View>
        <Column align="center">
          <Text role="heading" variant="heading">
            {t("receipt.heading")}
          </Text>
          <Amount amountLbp={ride.finalFareLbp} variant="display" />
          <Text variant="secondary" isCentered>
            {t("receipt.paidTo", { name: getDriverName(ride) })}
          </Text>
        </Column>
        <RideFacts ride={ride} />
        <StarRating {...starProps} />
        <Divider />
        <RideEndpoints ride={ride} />
      </Card>
      <FareBreakdown ride={ride} />
    </Screen>
  );
}

export default withRide(ReceiptScreen, "ride:receipt.title");

const styles = StyleSheet.create({
  card: {
    marginTop: CHECK_SIZE / 2,
    paddingTop: 0,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADII.sheet,
  },
  check: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    marginTop: -CHECK_SIZE / 2,
    marginBottom: -SPACING.small,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 5,
    borderRadius: RADII.pill,
  },
  skip: { flex: 1 },
  send: { flex: 2 },
});
