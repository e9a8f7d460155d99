import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import {
  useAcceptDeliveryMutation,
  useAcceptRideOfferMutation,
  useDeclineDeliveryMutation,
  useDeclineRideOfferMutation,
} from "../../../api/generated/endpoints";
import Button from "../../../components/Button";
import Row from "../../../components/Row";
import { useCommand } from "../../../hooks/useCommand";
import { playHaptic } from "../../../services/haptics";
import { offerClosed } from "../../../store/driver/offersSlice";

export default function OfferActions({ offer }) {
  const { id, rideId, deliveryId } = offer;
  const { t } = useTranslation("driver");
  const dispatch = useDispatch();
  const acceptRideMutation = useAcceptRideOfferMutation();
  const acceptDeliveryMutation = useAcceptDeliveryMutation();
  const [declineRide] = useDeclineRideOfferMutation();
  const [declineDelivery] = useDeclineDeliveryMutation();
  const acceptOffer = useCommand(rideId ? acceptRideMutation : acceptDeliveryMutation, {
    onSuccess: () => playHaptic("success"),
  });

  // The horn stops without waiting for the server, where a lost decline ends as an expiry.
  function declineOffer() {
    if (rideId) declineRide({ rideId });
    else declineDelivery({ deliveryId });
    dispatch(offerClosed({ id, state: "declined" }));
  }

  return (
    <Row>
      <Button
        title={t("offer.decline")}
        variant="secondary"
        isDisabled={acceptOffer.isPending}
        onPress={declineOffer}
        style={styles.declineButton}
      />
      <Button
        title={t("offer.accept")}
        isLoading={acceptOffer.isPending}
        onPress={() => acceptOffer.send({ rideId, deliveryId })}
        style={styles.acceptButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  declineButton: { minWidth: "32%" },
  acceptButton: { flex: 1 },
});
