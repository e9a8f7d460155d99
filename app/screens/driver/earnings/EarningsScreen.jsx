import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { useGetEarningsQuery } from "../../../api/generated/endpoints";
import { RoadIllustration } from "../../../components/art/rideIllustrations";
import IconButton from "../../../components/buttons/IconButton";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import ListRow from "../../../components/lists/ListRow";
import StatRow from "../../../components/lists/StatRow";
import Screen from "../../../components/screen/Screen";
import EmptyState from "../../../components/status/EmptyState";
import QueryContent from "../../../components/status/QueryContent";
import Amount from "../../../components/text/Amount";
import DollarEquivalent from "../../../components/text/DollarEquivalent";
import Text from "../../../components/text/Text";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectEarningsWeek } from "../../../store/driver/earningsSlice";
import {
  addDays,
  formatDateRange,
  formatDay,
  formatTime,
  getCalendarDate,
  getWeekdayIndex,
} from "../../../utils/dates";
import { formatNumber } from "../../../utils/format";
import { describePaidJob, getJobPresentation } from "../../../utils/jobs";
import { joinDetails } from "../../../utils/text";
import WeekChart from "./WeekChart";

/** @import { Earnings, PaidJob } from "../../../api/generated/types" */

function sumField(items, fieldName) {
  return items.reduce((sum, item) => sum + item[fieldName], 0);
}

function CashAmount({ amountLbp, lbpPerUsd, variant }) {
  return (
    <Column align="flex-end">
      <Text variant={variant}>{formatNumber(amountLbp)}</Text>
      <DollarEquivalent amountLbp={amountLbp} lbpPerUsd={lbpPerUsd} />
    </Column>
  );
}

/** The week's dates and total between the arrows. `week` is undefined until it has loaded. */
function WeekHeader({ dateRange, week, isCurrent, onShift }) {
  const { t } = useTranslation("driver");
  const totalLbp = week && sumField(week.days, "cashLbp");
  return (
    <Row gap="tiny" style={styles.weekHeader}>
      <IconButton
        icon="chevron-back"
        label={t("earnings.previousWeek")}
        variant="neutral"
        onPress={() => onShift(-1)}
      />
      <Column accessible isFlexible align="center">
        <Text variant="secondary" isCentered>
          {formatDateRange(dateRange)}
        </Text>
        {week && <Amount amountLbp={totalLbp} isCentered />}
        {week && <DollarEquivalent amountLbp={totalLbp} lbpPerUsd={week.lbpPerUsd} />}
      </Column>
      <IconButton
        icon="chevron-forward"
        label={t("earnings.nextWeek")}
        variant="neutral"
        isDisabled={isCurrent}
        onPress={() => onShift(1)}
      />
    </Row>
  );
}

/** @param {{ week: Earnings }} props */
function WeekStats({ week: { days, jobs } }) {
  const { t } = useTranslation("driver");
  const distanceKm = Math.round(sumField(jobs, "distanceKm"));
  return (
    <StatRow
      stats={[
        { label: t("earnings.rides"), value: sumField(days, "rideCount") },
        { label: t("earnings.deliveries"), value: sumField(days, "deliveryCount") },
        { label: t("earnings.driven"), value: t("common:units.kilometers", { value: distanceKm }) },
      ]}
    />
  );
}

/** @param {{ job: PaidJob }} props */
function JobRow({ job }) {
  const { title, detail } = describePaidJob(job);
  return (
    <ListRow
      accessible
      icon={getJobPresentation(job).icon}
      title={title}
      subtitle={joinDetails(formatTime(job.endedAt), detail)}
      trailing={<CashAmount amountLbp={job.amountLbp} lbpPerUsd={job.lbpPerUsd} variant="label" />}
    />
  );
}

function DayJobs({ title, day, jobs }) {
  const { t } = useTranslation("driver");
  return (
    <Column gap="gap" style={styles.dayJobs}>
      <Row justify="space-between">
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {jobs.length > 0 && (
          <CashAmount amountLbp={day.cashLbp} lbpPerUsd={day.lbpPerUsd} variant="subheading" />
        )}
      </Row>
      {jobs.map((job) => (
        <JobRow key={job.id} job={job} />
      ))}
      {jobs.length === 0 && (
        <EmptyState
          illustration={<RoadIllustration />}
          title={t("earnings.emptyTitle")}
          message={t("earnings.emptyMessage")}
        />
      )}
    </Column>
  );
}

/** A week of earnings from Monday, and the jobs of its selected day. */
export default function EarningsScreen() {
  const { t } = useTranslation("driver");
  const nowMs = useServerNow();
  const today = getCalendarDate(nowMs);
  const [selectedDate, setSelectedDate] = useState(today);
  const monday = addDays(selectedDate, -getWeekdayIndex(selectedDate));
  const dateRange = { from: monday, to: addDays(monday, 6) };
  const query = useGetEarningsQuery(dateRange);
  const week = useSelector((state) => selectEarningsWeek(state, monday));

  function shiftWeek(weekCount) {
    const date = addDays(selectedDate, 7 * weekCount);
    setSelectedDate(date > today ? today : date);
  }

  return (
    <Screen header={{ title: t("earnings.title") }}>
      <WeekHeader
        dateRange={dateRange}
        week={week}
        isCurrent={dateRange.to >= today}
        onShift={shiftWeek}
      />
      <QueryContent query={{ ...query, currentData: week }}>
        {({ days, jobs }) => (
          <>
            <WeekChart
              days={days}
              selectedDate={selectedDate}
              today={today}
              onSelect={setSelectedDate}
            />
            <WeekStats week={week} />
            <DayJobs
              title={formatDay(selectedDate, nowMs)}
              day={days.find(({ date }) => date === selectedDate)}
              jobs={jobs.filter(({ date }) => date === selectedDate)}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The height of its three lines, so that the arrows stay still while a week loads.
  weekHeader: { minHeight: 84 },
  dayJobs: { flexGrow: 1 },
});
