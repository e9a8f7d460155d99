import { useTranslation } from "react-i18next";
import Button from "../../components/buttons/Button";
import Column from "../../components/layout/Column";
import CounterLayout from "./CounterLayout";
import HandoverCard from "./HandoverCard";
import OutcomePanel from "./OutcomePanel";
import { describeOutcome } from "./describeOutcome";

export default function ScanOutcome({ scan: { outcome, isPending, sendToken, clearOutcome } }) {
  const { t } = useTranslation("counter");
  const isUnanswered = outcome.code === "unanswered";

  const footer = (
    <Column gap="small">
      {isUnanswered && (
        <Button
          title={t("checkAgain")}
          isLoading={isPending}
          onPress={() => sendToken(outcome.qrToken)}
        />
      )}
      <Button
        title={t("nextCode")}
        variant={isUnanswered ? "secondary" : "primary"}
        isDisabled={isPending}
        onPress={clearOutcome}
      />
    </Column>
  );

  return (
    <CounterLayout footer={footer}>
      <OutcomePanel {...describeOutcome(outcome)}>
        {outcome.handover && <HandoverCard handover={outcome.handover} />}
      </OutcomePanel>
    </CounterLayout>
  );
}
