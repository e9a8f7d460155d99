import { useTranslation } from "react-i18next";
import Amount from "../../../components/Amount";
import Badge from "../../../components/Badge";
import Column from "../../../components/Column";
import CountdownRing from "../../../components/CountdownRing";
import Row from "../../../components/Row";
import StatRow from "../../../components/StatRow";
import Text from "../../../components/Text";
import TripEndpoints from "../../../components/TripEndpoints";
import { useConfig } from "../../../hooks/useConfig";
import { useCountdown } from "../../../hooks/useCountdown";
import {
  formatCurrency,
  formatDistance,
  formatDuration,
  formatKilometers,
  getLocalizedText,
} from "../../../utils/format";

export default function OfferPanel({ offer }) {
  const { t } = useTranslation("driver");
  const { offerTimeoutSeconds } = useConfig();
  const remainingSeconds = useCountdown(offer.expiresAt);
  const isDelivery = offer.type === "delivery";

  return (
    <>
      <Row>
        <Column isFlexible align="flex-start">
          <Badge title={t(`offer.type.${offer.type}`)} tone={isDelivery ? "accent" : "brand"} />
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
          {
            label: t(isDelivery ? "courier:offer.toStore" : "offer.toPickup"),
            value: formatDistance(offer.approach.distanceKm * 1000),
          },
          { label: t("offer.trip"), value: formatKilometers(offer.distanceKm) },
          { label: t("offer.time"), value: formatDuration(offer.durationSeconds) },
        ]}
      />
      <TripEndpoints
        startLabel={t(isDelivery ? "courier:store" : "common:pickup")}
        startName={getLocalizedText(offer.pickupName)}
        endLabel={t(isDelivery ? "courier:customer" : "common:destination")}
        endName={getLocalizedText(offer.destinationName)}
      />
    </>
  );
}
