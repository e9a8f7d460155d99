import { useTranslation } from "react-i18next";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import Banner from "../../../components/status/Banner";
import Text from "../../../components/text/Text";
import { formatCurrency, formatKilometers, formatNumber } from "../../../utils/format";
import { getFareRule, listFareLines } from "./fareLines";

/** @import { Ride } from "../../../utils/rides" */

const RULE_BANNERS = {
  gps: { icon: "navigate", tone: "neutral" },
  minimum: { icon: "information-circle", tone: "info" },
  estimate: { icon: "information-circle", tone: "info" },
  left: { icon: "exit", tone: "info" },
  cap: { icon: "shield-checkmark", tone: "success" },
};

/** @param {{ ride: Ride }} props */
export default function FareBreakdown({ ride }) {
  const { t } = useTranslation("ride");
  const rule = getFareRule(ride);
  const distance = formatKilometers(ride.distanceKm);
  const rate = formatNumber(ride.fareBreakdown.perKmLbp);
  return (
    <Card>
      <Column gap="small">
        <Text role="heading" variant="label">
          {t("fare.title")}
        </Text>
        {listFareLines(ride.fareBreakdown).map(({ key, amountLbp }) => (
          <Row key={key} accessible justify="space-between">
            <Text variant="secondary">{t(`fare.lines.${key}`, { distance, rate })}</Text>
            <Text variant="secondary" weight="medium" color="text" isLeftToRight>
              {formatNumber(amountLbp)}
            </Text>
          </Row>
        ))}
        <Divider />
        <Row accessible justify="space-between">
          <Text variant="label">{t("fare.total")}</Text>
          <Text variant="label" weight="bold">
            {formatCurrency(ride.finalFareLbp)}
          </Text>
        </Row>
      </Column>
      <Banner {...RULE_BANNERS[rule]} message={t(`fare.rules.${rule}`)} />
    </Card>
  );
}
