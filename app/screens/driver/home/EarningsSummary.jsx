import { useTranslation } from "react-i18next";
import GradientCard from "../../../components/layout/GradientCard";
import StatRow from "../../../components/lists/StatRow";
import Rating from "../../../components/people/Rating";
import Amount from "../../../components/text/Amount";
import Text from "../../../components/text/Text";
import { useServerNow } from "../../../hooks/useServerNow";
import { formatDay, isSameDay } from "../../../utils/dates";

export default function EarningsSummary({ earnings, rating }) {
  const { t } = useTranslation("driver");
  const nowMs = useServerNow();
  // Offline, `earnings` is the last cached response, whose `date` can be before today.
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
