import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { api } from "../../../api/generated/endpoints";
import { OfferState } from "../../../api/generated/enums";
import Button from "../../../components/buttons/Button";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import Badge from "../../../components/status/Badge";
import CountdownRing from "../../../components/status/CountdownRing";
import Amount from "../../../components/text/Amount";
import Text from "../../../components/text/Text";
import EndpointRow from "../../../components/trip/EndpointRow";
import { useCommand } from "../../../hooks/useCommand";
import { useConfig } from "../../../hooks/useConfig";
import { useCountdown } from "../../../hooks/useCountdown";
import { playHaptic } from "../../../services/haptics";
import { offerClosed } from "../../../store/driver/offersSlice";
import {
  formatDistance,
  formatDollarEquivalent,
  formatDuration,
  getLocalizedText,
} from "../../../utils/format";
import { getJobCommand, getJobPresentation, getOfferedJob } from "../../../utils/jobs";
import { formatMoney, getGoodsAmount, isZeroAmount } from "../../../utils/money";
import { joinDetails } from "../../../utils/text";

/** @import { JobRequest } from "../../../api/generated/types" */

/** One leg of the offer, to the endpoint with this `name` and `area`. */
function OfferLeg({ kind, kindLabel, leg, name, area }) {
  const { t } = useTranslation("driver");
  const address = { name: getLocalizedText(name), area: getLocalizedText(area) };
  const hasArea = address.area !== "" && address.area !== address.name;
  return (
    <EndpointRow
      kind={kind}
      kindLabel={kindLabel}
      title={t(`offer.leg.${kind}`, {
        duration: formatDuration(leg.durationSeconds),
        distance: formatDistance(leg.distanceKm * 1000),
      })}
      subtitle={hasArea ? t("offer.address", address) : address.name}
      isLarge
    />
  );
}

/** @param {{ offer: JobRequest }} props */
export function OfferPanel({ offer }) {
  const { t } = useTranslation("driver");
  const { offerTimeoutSeconds } = useConfig();
  const goods = getGoodsAmount(offer);
  const remainingSeconds = useCountdown(offer.expiresAt);
  const { tone, pickup, destination } = getJobPresentation(offer);

  return (
    <>
      <Row>
        <Column isFlexible align="flex-start">
          <Badge title={t(`offer.type.${offer.type}`)} tone={tone} />
          <Amount amountLbp={offer.fareLbp} variant="display" role="heading" />
          <Text variant="secondary">
            {joinDetails(
              formatDollarEquivalent(offer.fareLbp, offer.lbpPerUsd),
              !isZeroAmount(goods)
                ? t("courier:offer.goods", { amount: formatMoney(goods) })
                : t("offer.inCash"),
            )}
          </Text>
        </Column>
        <CountdownRing
          remainingSeconds={Math.min(remainingSeconds, offerTimeoutSeconds)}
          totalSeconds={offerTimeoutSeconds}
          label={t("offer.secondsLeft")}
        />
      </Row>
      <Divider />
      <Column gap="gap">
        <OfferLeg
          kind="start"
          kindLabel={pickup.label}
          leg={offer.approach}
          name={offer.pickupName}
          area={offer.pickupArea}
        />
        <OfferLeg
          kind="end"
          kindLabel={destination.label}
          leg={offer}
          name={offer.destinationName}
          area={offer.destinationArea}
        />
      </Column>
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
    dispatch(offerClosed({ id: offer.id, state: OfferState.DECLINED }));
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
