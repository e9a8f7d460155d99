import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import CollectionCard from "./CollectionCard";
import CounterLayout from "./CounterLayout";
import OutcomePanel from "./OutcomePanel";
import { describeOutcome } from "./describeOutcome";

export default function ScanOutcome({ storeQuery, tokenCheck }) {
  const { t } = useTranslation("counter");
  const { outcome, isPending, checkToken, clearOutcome } = tokenCheck;
  const { collection, unansweredToken } = outcome;

  const footer = (
    <>
      {unansweredToken && (
        <Button
          title={t("checkAgain")}
          isLoading={isPending}
          onPress={() => checkToken(unansweredToken)}
        />
      )}
      <Button
        title={t("nextCode")}
        variant={unansweredToken ? "secondary" : "primary"}
        isDisabled={isPending}
        onPress={clearOutcome}
      />
    </>
  );

  return (
    <CounterLayout storeQuery={storeQuery} footer={footer}>
      <OutcomePanel {...describeOutcome(outcome)}>
        {collection && <CollectionCard {...collection} />}
      </OutcomePanel>
    </CounterLayout>
  );
}
