import { Trans, useTranslation } from "react-i18next";
import TukTukSide from "../../../components/art/TukTukSide";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import {
  formatCurrency,
  formatDuration,
  formatKilometers,
  formatNumber,
} from "../../../utils/format";
import { joinDetails } from "../../../utils/text";

export default function FareSummary({ estimate }) {
  const { t } = useTranslation("booking");
  const { distanceKm, durationSeconds, estFareLbp, maxFareLbp, isApproximate } = estimate;
  return (
    <>
      <Card variant="selected" accessible>
        <Row>
          <TukTukSide width={70} />
          <Column isFlexible>
            <Row gap="tiny" justify="space-between">
              <Text variant="label" numberOfLines={1}>
                {t("estimate.vehicle")}
              </Text>
              <Column>
                <Text variant="figure">{formatNumber(estFareLbp)}</Text>
              </Column>
            </Row>
            <Row gap="tiny" justify="space-between">
              <Text variant="secondary">
                {joinDetails(formatKilometers(distanceKm), formatDuration(durationSeconds))}
              </Text>
              <Column>
                <Text variant="caption">{t("common:units.currency")}</Text>
              </Column>
            </Row>
          </Column>
        </Row>
      </Card>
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
