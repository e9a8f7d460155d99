import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { api } from "../../../api/generated/endpoints";
import Button from "../../../components/buttons/Button";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import StatRow from "../../../components/lists/StatRow";
import Badge from "../../../components/status/Badge";
import CountdownRing from "../../../components/status/CountdownRing";
import Amount from "../../../components/text/Amount";
import Text from "../../../components/text/Text";
import TripEndpoints from "../../../components/trip/TripEndpoints";
import { useCommand } from "../../../hooks/useCommand";
import { useConfig } from "../../../hooks/useConfig";
import { useCountdown } from "../../../hooks/useCountdown";
import { playHaptic } from "../../../services/haptics";
import { offerClosed } from "../../../store/driver/offersSlice";
import {
  formatCurrency,
  formatDistance,
  formatDuration,
  formatKilometers,
  getLocalizedText,
} from "../../../utils/format";
import { getJobCommand, getJobPresentation, getOfferedJob } from "../../../utils/jobs";

/** @import { JobRequest } from "../../../api/generated/types" */

/** @param {{ offer: JobRequest }} props */
export function OfferPanel({ offer }) {
  const { t } = useTranslation("driver");
  const { offerTimeoutSeconds } = useConfig();
  const remainingSeconds = useCountdown(offer.expiresAt);
  const { tone, approachLabel, pickup, destination } = getJobPresentation(offer);

  return (
    <>
      <Row>
        <Column isFlexible align="flex-start">
          <Badge title={t(`offer.type.${offer.type}`)} tone={tone} />
          <Amount amountLbp={offer.fareLbp} role="heading" />
          {offer.collectAmountLbp > 0 && (
            <Text variant="secondary">
              {t("courier:offer.goods", { amount: formatCurrency(offer.collectAmountLbp) })}
            </Text>
          )}
        </Column>
        <CountdownRing
          remainingSeconds={Math.min(remainingSeconds, offerTimeoutSeconds)}
          totalSeconds={offerTimeoutSeconds}
          label={t("offer.secondsLeft")}
        />
      </Row>
      <StatRow
        stats={[
          { label: approachLabel, value: formatDistance(offer.approach.distanceKm * 1000) },
          { label: t("offer.trip"), value: formatKilometers(offer.distanceKm) },
          { label: t("offer.time"), value: formatDuration(offer.durationSeconds) },
        ]}
      />
      <TripEndpoints
        startLabel={pickup.label}
        startName={getLocalizedText(offer.pickupName)}
        endLabel={destination.label}
        endName={getLocalizedText(offer.destinationName)}
      />
    </>
  );
}

/** @param {{ offer: JobRequest }} props */
export function OfferActions({ offer }) {
  const { t } = useTranslation("driver");
  const dispatch = useDispatch();
  const acceptCommand = getJobCommand(getOfferedJob(offer), "accept");
  const declineCommand = getJobCommand(getOfferedJob(offer), "decline");
  const [sendDecline] = api.endpoints[declineCommand.endpointName].useMutation();
  const acceptOffer = useCommand(api.endpoints[acceptCommand.endpointName].useMutation(), {
    onSuccess: () => playHaptic("success"),
  });

  // Close the offer without awaiting the response, so that its sound stops at once. If the request
  // is lost, the server expires the offer at `expiresAt`.
  function declineOffer() {
    sendDecline(declineCommand.args);
    dispatch(offerClosed({ id: offer.id, state: "declined" }));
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
        onPress={() => acceptOffer.send(acceptCommand.args)}
        style={styles.acceptButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  declineButton: { minWidth: "32%" },
  acceptButton: { flex: 1 },
});
