import { Trans, useTranslation } from "react-i18next";
import TukTukSide from "../../components/art/TukTukSide";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import Amount from "../../components/text/Amount";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import {
  formatCurrency,
  formatDollarEquivalent,
  formatDuration,
  formatKilometers,
} from "../../utils/format";
import { joinDetails } from "../../utils/text";

/** An estimate's fare, distance, duration and cap. */
export default function FareSummary({ estimate }) {
  const { t } = useTranslation("booking");
  const { distanceKm, durationSeconds, estFareLbp, maxFareLbp, lbpPerUsd, isApproximate } =
    estimate;
  return (
    <>
      <Row accessible>
        <TukTukSide width={84} />
        <Column isFlexible>
          <Amount amountLbp={estFareLbp} />
          <Text variant="secondary">
            {joinDetails(
              formatDollarEquivalent(estFareLbp, lbpPerUsd),
              formatKilometers(distanceKm),
              formatDuration(durationSeconds),
            )}
          </Text>
        </Column>
      </Row>
      <Row gap="small">
        <Icon name="cash-outline" size={20} color="successText" />
        <Text variant="secondary">
          <Trans
            t={t}
            i18nKey="estimate.cap"
            values={{ amount: formatCurrency(maxFareLbp) }}
            components={{ amount: <Text variant="secondary" weight="bold" color="text" /> }}
          />
        </Text>
      </Row>
      {isApproximate && (
        <Row gap="small">
          <Icon name="information-circle-outline" size={20} color="warningText" />
          <Text variant="secondary">{t("estimate.approximate")}</Text>
        </Row>
      )}
    </>
  );
}
