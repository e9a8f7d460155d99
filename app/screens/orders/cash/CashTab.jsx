import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Role } from "../../../api/generated/enums";
import { PAGED_LISTS } from "../../../api/generated/pagedLists";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Section from "../../../components/layout/Section";
import DetailRow from "../../../components/lists/DetailRow";
import LinkRow from "../../../components/lists/LinkRow";
import ListRow from "../../../components/lists/ListRow";
import PagedList from "../../../components/lists/PagedList";
import QueryContent from "../../../components/status/QueryContent";
import MoneyFigure from "../../../components/text/MoneyFigure";
import Text from "../../../components/text/Text";
import { SPACING } from "../../../constants/theme";
import { useBalances } from "../../../hooks/useBalances";
import { usePagedList } from "../../../hooks/usePagedList";
import { useServerNow } from "../../../hooks/useServerNow";
import { formatDay } from "../../../utils/dates";
import { formatMoney, sumMoney } from "../../../utils/money";
import { isolateText, joinDetails } from "../../../utils/text";
import { getCourierName } from "../orderStatus";
import { useOrderPolling } from "../useOrderPolling";
import { CollapsedBalanceCard, ExpandedBalanceCard } from "./BalanceCards";

function DayTotals({ day }) {
  const { t } = useTranslation("orders");
  const nowMs = useServerNow();
  return (
    <Section title={formatDay(day.date, nowMs)}>
      <Card variant="panel" style={styles.totals}>
        <DetailRow
          label={t("cash.delivered")}
          value={t("cash.orderCount", { count: day.deliveryCount })}
        />
        <DetailRow label={t("cash.collected")} value={formatMoney(day.collected)} />
        <DetailRow label={t("cash.received")} value={formatMoney(day.received)} isTotal />
      </Card>
    </Section>
  );
}

/** One driver's card is expanded: the selected one, or else one who has handed cash over. */
function DriverBalances({ balances }) {
  const { t } = useTranslation("orders");
  const [selectedDriverId, setSelectedDriverId] = useState(null);
  const selectedBalance =
    balances.find(({ driverId }) => driverId === selectedDriverId) ??
    balances.find(({ orders }) => orders.some(({ handedOverAt }) => handedOverAt));
  // Store an automatic selection too. The receipt of a partial handover leaves the driver no order
  // with `handedOverAt`, so another driver's button would appear where the user has just tapped.
  if (selectedBalance && selectedBalance.driverId !== selectedDriverId) {
    setSelectedDriverId(selectedBalance.driverId);
  }
  const expandedBalance = selectedBalance ?? balances[0];

  return (
    <>
      <Column accessible>
        <Text variant="secondary">{t("cash.held")}</Text>
        <MoneyFigure money={sumMoney(balances)} />
      </Column>
      {balances.length === 0 && (
        <ListRow
          icon="checkmark"
          tone="success"
          title={t("cash.settled.title")}
          subtitle={t("cash.settled.message")}
        />
      )}
      {balances.map((balance) =>
        balance === expandedBalance ? (
          <ExpandedBalanceCard key={balance.driverId} balance={balance} />
        ) : (
          <CollapsedBalanceCard
            key={balance.driverId}
            balance={balance}
            onPress={() => setSelectedDriverId(balance.driverId)}
          />
        ),
      )}
    </>
  );
}

function PackageRows({ balance: { driver, orders } }) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  return orders.map(({ id, number, handedOverAt }) => (
    <LinkRow
      key={id}
      icon="cube"
      tone="warning"
      title={t("cash.package", { number })}
      subtitle={joinDetails(
        isolateText(getCourierName(driver)),
        t(handedOverAt ? "cash.handedOver" : "cash.notReturned"),
      )}
      onPress={() => navigation.navigate("OrderDetail", { deliveryId: id })}
    />
  ));
}

/** What drivers owe the store, above its totals for each day. */
export default function CashTab() {
  const pollingInterval = useOrderPolling();
  const { query, cash, packages } = useBalances(Role.STORE, { pollingInterval });
  const days = usePagedList(PAGED_LISTS.listDailyTotals, {}, { pollingInterval });

  return (
    <PagedList
      list={{ ...days, refetch: () => Promise.all([query.refetch(), days.refetch()]) }}
      keyExtractor={({ date }) => date}
      ListHeaderComponent={
        <QueryContent query={query} isCompact>
          {() => (
            <Column gap="gap">
              <DriverBalances balances={cash} />
              {packages.map((balance) => (
                <PackageRows key={balance.driverId} balance={balance} />
              ))}
            </Column>
          )}
        </QueryContent>
      }
      renderItem={({ item }) => <DayTotals day={item} />}
    />
  );
}

const styles = StyleSheet.create({
  totals: { gap: SPACING.tiny },
});
