import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useGetDriverStateQuery, useGetTodayEarningsQuery } from "../../api/generated/endpoints";
import IconButton from "../../components/buttons/IconButton";
import Card from "../../components/layout/Card";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import BookingPauseNotice from "../../components/status/BookingPauseNotice";
import QueryContent from "../../components/status/QueryContent";
import Skeleton from "../../components/status/Skeleton";
import Amount from "../../components/text/Amount";
import DollarEquivalent from "../../components/text/DollarEquivalent";
import Icon from "../../components/text/Icon";
import IconParagraph from "../../components/text/IconParagraph";
import Text from "../../components/text/Text";
import { useServerNow } from "../../hooks/useServerNow";
import {
  fareCorrectionSeen,
  selectDriverProfile,
  selectFareCorrection,
  selectPendingCompletion,
} from "../../store/driver/driverSlice";
import { formatDay, isSameDay } from "../../utils/dates";
import { formatCurrency, formatFare } from "../../utils/format";
import { joinDetails } from "../../utils/text";
import EligibilityNotice from "../application/documents/EligibilityNotice";
import PhotoConsentRow from "./PhotoConsentRow";
import StatusControl from "./StatusControl";
import StoreDebtRows from "./debts/StoreDebtRows";

// QueryObserver keeps both results current.
const QUERY_OPTIONS = { refetchOnMountOrArgChange: false };

/** After midnight, requests the new day at each tick of the clock until it has loaded. */
function useTodayEarnings() {
  const query = useGetTodayEarningsQuery(undefined, QUERY_OPTIONS);
  const nowMs = useServerNow();
  const { refetch } = query;
  const date = query.data?.date;

  // `refetch` throws until the query hook's own effect has run, so no child's effect may call it.
  useEffect(() => {
    if (date && !isSameDay(date, nowMs)) refetch();
  }, [date, nowMs, refetch]);

  return query;
}

function EarningsCard({ earnings }) {
  const { t } = useTranslation("driver");
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const jobCounts = t("earnings.jobCounts", {
    rides: t("earnings.rideCount", { count: earnings.rideCount }),
    deliveries: t("earnings.deliveryCount", { count: earnings.deliveryCount }),
  });

  return (
    <Card
      variant="panel"
      accessibilityHint={t("earnings.title")}
      onPress={() => navigation.navigate("Earnings")}
    >
      <Row>
        <Column isFlexible>
          {/* Offline, `earnings` is the last cached response, whose `date` can be before today. */}
          <Text variant="secondary">{joinDetails(formatDay(earnings.date, nowMs), jobCounts)}</Text>
          <Amount amountLbp={earnings.cashLbp} />
          <DollarEquivalent amountLbp={earnings.cashLbp} lbpPerUsd={earnings.lbpPerUsd} />
        </Column>
        <Icon name="chevron-forward" size={20} />
      </Row>
    </Card>
  );
}

function FareCorrectionNotice() {
  const { t } = useTranslation("driver");
  const dispatch = useDispatch();
  const correction = useSelector(selectFareCorrection);
  if (!correction) return null;
  const { finalFareLbp, shownFareLbp, lbpPerUsd } = correction;
  return (
    <IconParagraph
      icon="cash"
      tone="warning"
      title={t("completion.correctedTitle", { amount: formatFare(finalFareLbp, lbpPerUsd) })}
      text={t("completion.correctedMessage", { amount: formatCurrency(shownFareLbp) })}
      trailing={
        <IconButton
          icon="close"
          aria-label={t("common:actions.close")}
          onPress={() => dispatch(fareCorrectionSeen())}
        />
      }
    />
  );
}

export function IdlePanel() {
  const { t } = useTranslation("driver");
  const profile = useSelector(selectDriverProfile);
  const pendingCompletion = useSelector(selectPendingCompletion);
  const stateQuery = useGetDriverStateQuery(undefined, QUERY_OPTIONS);
  const earningsQuery = useTodayEarnings();

  if (!profile) {
    return <QueryContent query={stateQuery}>{() => <Skeleton />}</QueryContent>;
  }

  return (
    <>
      {pendingCompletion ? (
        <IconParagraph
          icon="cloud-upload"
          tone="info"
          title={t("completion.savedTitle")}
          text={t("completion.savedMessage")}
        />
      ) : (
        <StatusControl />
      )}
      <BookingPauseNotice />
      <FareCorrectionNotice />
      <EligibilityNotice />
      <PhotoConsentRow isPrompt />
      <QueryContent
        query={earningsQuery}
        skeleton={<Skeleton rowCount={1} rowHeight={90} />}
        isCompact
      >
        {(earnings) => <EarningsCard earnings={earnings} />}
      </QueryContent>
      <StoreDebtRows />
    </>
  );
}
