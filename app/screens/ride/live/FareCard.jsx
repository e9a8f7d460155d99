import { useTranslation } from "react-i18next";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import GradientCard from "../../../components/layout/GradientCard";
import Row from "../../../components/layout/Row";
import Amount from "../../../components/text/Amount";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { formatCurrency } from "../../../utils/format";
import { getDriverName } from "../../../utils/rideText";

/** The estimate during the trip, and the amount to pay once the fare is fixed. */
export default function FareCard({ ride }) {
  const { t } = useTranslation("ride");
  if (ride.finalFareLbp !== null) {
    return (
      <GradientCard artwork={<Icon name="cash-outline" size={40} />}>
        <Text weight="medium">{t("live.payInCash", { name: getDriverName(ride) })}</Text>
        <Amount amountLbp={ride.finalFareLbp} />
      </GradientCard>
    );
  }
  return (
    <Card variant="tinted">
      <Column>
        <Row justify="space-between">
          <Text variant="label">{t("live.estimatedFare")}</Text>
          <Column>
            <Amount amountLbp={ride.estFareLbp} variant="figure" />
          </Column>
        </Row>
        <Text variant="caption" color="brandText">
          {t("live.fareCap", { amount: formatCurrency(ride.maxFareLbp) })}
        </Text>
      </Column>
    </Card>
  );
}
