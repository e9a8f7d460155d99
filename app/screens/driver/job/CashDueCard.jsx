import { useTranslation } from "react-i18next";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Amount from "../../../components/text/Amount";
import Text from "../../../components/text/Text";
import { calculateCashDueLbp } from "../../../utils/jobs";

export default function CashDueCard({ job, details }) {
  const { t } = useTranslation("driver");
  return (
    <Card variant="panel">
      <Column accessible align="center">
        <Text role="heading" variant="label" color="brandText">
          {t("job.collectCash")}
        </Text>
        <Amount amountLbp={calculateCashDueLbp(job)} variant="display" isCentered />
        <Text variant="secondary" color="brandText" isCentered>
          {details}
        </Text>
      </Column>
    </Card>
  );
}
