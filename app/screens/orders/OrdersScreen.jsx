import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { useListActiveDeliveriesQuery, useListStoresQuery } from "../../api/generated/endpoints";
import Button from "../../components/buttons/Button";
import SegmentedControl from "../../components/buttons/SegmentedControl";
import Column from "../../components/layout/Column";
import Screen from "../../components/screen/Screen";
import BookingPauseNotice from "../../components/status/BookingPauseNotice";
import { SPACING } from "../../constants/theme";
import { selectActiveOrders } from "../../store/deliveries/selectors";
import { joinDetails } from "../../utils/text";
import CashTab from "./cash/CashTab";
import OrderFilters from "./list/OrderFilters";
import { ActiveOrderList, FinishedOrderList } from "./list/OrderLists";
import { EMPTY_FILTER } from "./list/orderFilter";
import { useOrderPolling } from "./useOrderPolling";

/** The `tab` route param is `active`, `finished` or `cash`. */
export default function OrdersScreen({ navigation, route }) {
  const { t } = useTranslation("orders");
  const tab = route.params?.tab ?? "active";
  const isCashTab = tab === "cash";
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const activeCount = useSelector((state) => selectActiveOrders(state).length);
  const activeQuery = useListActiveDeliveriesQuery(undefined, {
    pollingInterval: useOrderPolling(),
  });
  const branches = useListStoresQuery().data?.items ?? [];
  const listProps = { filter, showsBranch: branches.length > 1 && !filter.storeId };

  function selectTab(selectedTab) {
    navigation.setParams({ tab: selectedTab });
  }

  function openOrderForm() {
    selectTab("active");
    setFilter({ ...filter, query: "" });
    navigation.navigate("NewOrder", { storeId: filter.storeId });
  }

  return (
    <Screen
      header={{ title: t("list.title"), navigationButton: "menu" }}
      isScrollable={false}
      footer={!isCashTab && <Button title={t("form.title")} icon="add" onPress={openOrderForm} />}
    >
      <Column gap="gap" style={styles.controls}>
        <SegmentedControl
          label={t("list.title")}
          options={[
            { value: "active", title: joinDetails(t("list.active.tab"), activeCount) },
            { value: "finished", title: t("list.finished.tab") },
            { value: "cash", title: t("cash.tab") },
          ]}
          value={tab}
          onChange={selectTab}
        />
        {!isCashTab && <OrderFilters filter={filter} branches={branches} onChange={setFilter} />}
        {tab === "active" && <BookingPauseNotice />}
      </Column>
      {tab === "active" && <ActiveOrderList query={activeQuery} {...listProps} />}
      {tab === "finished" && <FinishedOrderList {...listProps} />}
      {isCashTab && <CashTab />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.small },
});
