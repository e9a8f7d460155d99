import { useTranslation } from "react-i18next";
import Card from "../../../components/layout/Card";
import Row from "../../../components/layout/Row";
import DriverSummary from "../../../components/people/DriverSummary";
import Badge from "../../../components/status/Badge";
import ProgressBar from "../../../components/status/ProgressBar";
import Text from "../../../components/text/Text";
import { useConfig } from "../../../hooks/useConfig";
import { useCountdown } from "../../../hooks/useCountdown";
import { formatCountdown, formatCurrency } from "../../../utils/format";
import StageHeading from "./StageHeading";

export default function RequestStatus({ ride }) {
  const { t } = useTranslation("ride");
  const { offerTimeoutSeconds } = useConfig();
  const remainingSeconds = Math.min(useCountdown(ride.offerExpiresAt), offerTimeoutSeconds);
  return (
    <>
      <StageHeading ride={ride} trailing={<Badge title={formatCurrency(ride.estFareLbp)} />} />
      <Card variant="selected">
        <DriverSummary driver={ride.driver} />
        <ProgressBar fraction={remainingSeconds / offerTimeoutSeconds} />
        <Row justify="space-between">
          <Text variant="secondary">
            {t(remainingSeconds > 0 ? "request.timeLeft" : "request.checking")}
          </Text>
          <Text role="timer" variant="label" isLeftToRight>
            {formatCountdown(remainingSeconds)}
          </Text>
        </Row>
      </Card>
    </>
  );
}
