import { useTranslation } from "react-i18next";
import Amount from "../../../components/Amount";
import Card from "../../../components/Card";
import Column from "../../../components/Column";
import GradientCard from "../../../components/GradientCard";
import Icon from "../../../components/Icon";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import { formatCurrency } from "../../../utils/format";
import { getDriverName } from "../../../utils/rideText";

/** The estimate during the trip, and the amount to pay once the fare is fixed. */
export default function FareCard({ ride }) {
  const { t } = useTranslation("trip");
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
        <Text variant="caption" color="brandTextStrong">
          {t("live.fareCap", { amount: formatCurrency(ride.maxFareLbp) })}
        </Text>
      </Column>
    </Card>
  );
}
