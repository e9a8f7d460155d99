import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useGetDriverStateQuery, useGetTodayEarningsQuery } from "../../api/generated/endpoints";
import IconButton from "../../components/buttons/IconButton";
import ArtworkCard from "../../components/layout/ArtworkCard";
import Card from "../../components/layout/Card";
import Row from "../../components/layout/Row";
import ListRow from "../../components/lists/ListRow";
import StatRow from "../../components/lists/StatRow";
import Rating from "../../components/people/Rating";
import Banner from "../../components/status/Banner";
import QueryContent from "../../components/status/QueryContent";
import Skeleton from "../../components/status/Skeleton";
import Amount from "../../components/text/Amount";
import Text from "../../components/text/Text";
import { useConfirm } from "../../hooks/useConfirm";
import { useServerNow } from "../../hooks/useServerNow";
import { useServices } from "../../hooks/useServices";
import {
  selectDriverProfile,
  selectPendingCompletion,
  selectStoreDebts,
  storeDebtPaid,
} from "../../store/driver/driverSlice";
import { formatDay, isSameDay } from "../../utils/dates";
import { formatCurrency } from "../../utils/format";
import StatusControl from "./StatusControl";

// QueryObserver keeps both results current.
const QUERY_OPTIONS = { refetchOnMountOrArgChange: false };

function EarningsSummary({ earnings, rating, onOutdated }) {
  const { t } = useTranslation("driver");
  const nowMs = useServerNow();
  // Offline, `earnings` is the last cached response, whose `date` can be before today.
  const isToday = isSameDay(earnings.date, nowMs);
  const day = formatDay(earnings.date, nowMs);

  // After midnight, the new day is requested at each tick of `nowMs` until it has loaded.
  useEffect(() => {
    if (!isSameDay(earnings.date, nowMs)) onOutdated();
  }, [earnings.date, nowMs, onOutdated]);

  return (
    <>
      <ArtworkCard>
        <Text>{isToday ? t("earnings.cashToday") : t("earnings.cashOnDay", { day })}</Text>
        <Amount amountLbp={earnings.cashLbp} />
      </ArtworkCard>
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

/** Cash that the driver collected for a store's goods, and has not yet handed to that store. */
function StoreDebtRow({ debt: { store, amountLbp } }) {
  const { t } = useTranslation("courier");
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { links } = useServices();
  const amount = formatCurrency(amountLbp);

  async function confirmPayment() {
    const isConfirmed = await confirm({
      icon: "cash",
      title: t("debt.confirmTitle"),
      message: t("debt.confirmMessage", { amount, store: store.name }),
      confirmLabel: t("debt.paid"),
      cancelLabel: t("debt.notPaid"),
    });
    if (isConfirmed) dispatch(storeDebtPaid(store.id));
  }

  return (
    <Card>
      <ListRow
        title={amount}
        subtitle={t("debt.recipient", { store: store.name })}
        trailing={
          <Row gap="small">
            <IconButton
              icon="navigate"
              label={t("driver:job.navigate")}
              variant="neutral"
              onPress={() => links.openDirections(store)}
            />
            <IconButton
              icon="checkmark"
              label={t("debt.paid")}
              variant="neutral"
              onPress={confirmPayment}
            />
          </Row>
        }
      />
    </Card>
  );
}

export function IdlePanel() {
  const { t } = useTranslation("driver");
  const profile = useSelector(selectDriverProfile);
  const pendingCompletion = useSelector(selectPendingCompletion);
  const storeDebts = useSelector(selectStoreDebts);
  const stateQuery = useGetDriverStateQuery(undefined, QUERY_OPTIONS);
  const earningsQuery = useGetTodayEarningsQuery(undefined, QUERY_OPTIONS);

  if (!profile) {
    return <QueryContent query={stateQuery}>{() => <Skeleton />}</QueryContent>;
  }

  return (
    <>
      {pendingCompletion ? (
        <Banner
          icon="cloud-upload"
          tone="info"
          title={t("completion.savedTitle")}
          message={t("completion.savedMessage")}
        />
      ) : (
        <StatusControl />
      )}
      {storeDebts.map((debt) => (
        <StoreDebtRow key={debt.store.id} debt={debt} />
      ))}
      <QueryContent
        query={earningsQuery}
        skeleton={<Skeleton rowCount={3} rowHeight={52} />}
        isCompact
      >
        {(earnings) => (
          <EarningsSummary
            earnings={earnings}
            rating={profile.rating}
            onOutdated={earningsQuery.refetch}
          />
        )}
      </QueryContent>
    </>
  );
}
