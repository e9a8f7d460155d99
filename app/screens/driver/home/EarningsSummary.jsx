import { useTranslation } from "react-i18next";
import Amount from "../../../components/Amount";
import GradientCard from "../../../components/GradientCard";
import Rating from "../../../components/Rating";
import StatRow from "../../../components/StatRow";
import Text from "../../../components/Text";
import { useServerNow } from "../../../hooks/useServerNow";
import { formatDay, isSameDay } from "../../../utils/dates";

export default function EarningsSummary({ earnings, rating }) {
  const { t } = useTranslation("driver");
  const nowMs = useServerNow();
  // A cached result can be from an earlier day.
  const isToday = isSameDay(earnings.date, nowMs);
  const day = formatDay(earnings.date, nowMs);

  return (
    <>
      <GradientCard>
        <Text>{isToday ? t("earnings.cashToday") : t("earnings.cashOnDay", { day })}</Text>
        <Amount amountLbp={earnings.cashLbp} />
      </GradientCard>
      <StatRow
        stats={[
          { label: t("earnings.rides"), value: earnings.rideCount },
          { label: t("earnings.deliveries"), value: earnings.deliveryCount },
          { label: t("earnings.rating"), value: <Rating rating={rating} variant="label" /> },
        ]}
      />
    </>
  );
}
