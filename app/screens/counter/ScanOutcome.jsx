import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import IconTile from "../../components/IconTile";
import CollectionCard from "./CollectionCard";
import CounterLayout from "./CounterLayout";
import { describeOutcome } from "./describeOutcome";

export default function ScanOutcome({ storeQuery, tokenCheck }) {
  const { t } = useTranslation("counter");
  const { outcome, isPending, checkToken, clearOutcome } = tokenCheck;
  const { collection, unansweredToken } = outcome;
  const { icon, tone, title, message } = describeOutcome(outcome);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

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
      <EmptyState
        illustration={<IconTile name={icon} tone={tone} size={96} isRound />}
        title={title}
        message={message}
      >
        {collection && <CollectionCard {...collection} />}
      </EmptyState>
    </CounterLayout>
  );
}
