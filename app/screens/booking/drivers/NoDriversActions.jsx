import { useNavigation } from "@react-navigation/native";
import { useTransition } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/buttons/Button";
import { editEndpoint } from "../plan/tripNavigation";

/** `onRetry` returns a promise, during which its button shows progress. */
export default function NoDriversActions({ trip, onRetry }) {
  const { t } = useTranslation("booking");
  const navigation = useNavigation();
  const [isRetrying, startRetry] = useTransition();
  return (
    <>
      <Button
        title={t("common:actions.retry")}
        isLoading={isRetrying}
        onPress={() => startRetry(onRetry)}
      />
      <Button
        title={t("change.pickup")}
        variant="secondary"
        onPress={() => editEndpoint(navigation, trip, "pickup")}
      />
    </>
  );
}
