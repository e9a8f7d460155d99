import { useTranslation } from "react-i18next";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import DollarEquivalent from "../../../components/text/DollarEquivalent";
import MoneyFigure from "../../../components/text/MoneyFigure";
import Text from "../../../components/text/Text";
import { calculateCashDue, isCashDueEstimated } from "../../../utils/jobs";

/** The amount to collect. `children` are the lines of its breakdown. */
export default function CashDueCard({ job, details, children }) {
  const { t } = useTranslation("driver");
  const cashDue = calculateCashDue(job);
  return (
    <Card variant="panel">
      <Column accessible align="center">
        <Text role="heading" variant="label">
          {t(isCashDueEstimated(job) ? "job.collectEstimate" : "job.collectCash")}
        </Text>
        <MoneyFigure money={cashDue} variant="display" isCentered />
        <DollarEquivalent {...cashDue} lbpPerUsd={job.lbpPerUsd} />
        <Text variant="secondary" isCentered>
          {details}
        </Text>
      </Column>
      {children && <Divider />}
      {children}
    </Card>
  );
}
