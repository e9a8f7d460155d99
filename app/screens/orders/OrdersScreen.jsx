import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useListActiveDeliveriesQuery, useListStoresQuery } from "../../api/generated/endpoints";
import { PAGED_LISTS } from "../../api/generated/pagedLists";
import {
  ParcelIllustration,
  StorefrontIllustration,
} from "../../components/art/storeIllustrations";
import Button from "../../components/buttons/Button";
import SegmentedControl from "../../components/buttons/SegmentedControl";
import Column from "../../components/layout/Column";
import PagedList from "../../components/lists/PagedList";
import Screen from "../../components/screen/Screen";
import EmptyState from "../../components/status/EmptyState";
import { usePagedList } from "../../hooks/usePagedList";
import { useServerNow } from "../../hooks/useServerNow";
import {
  selectFailedOrders,
  selectOpenOrders,
  selectOrdersWithCourier,
} from "../../store/deliveries/selectors";
import { joinDetails } from "../../utils/text";
import OrderCard from "./OrderCard";
import MapPreview from "./map/MapPreview";
import { useOrderPolling } from "./useOrderPolling";

export default function OrdersScreen({ navigation }) {
  const { t } = useTranslation("orders");
  const nowMs = useServerNow();
  const [tab, setTab] = useState("active");
  const isActiveTab = tab === "active";

  const openOrders = useSelector(selectOpenOrders);
  const failedOrders = useSelector(selectFailedOrders);
  const ordersWithCourier = useSelector(selectOrdersWithCourier);
  const activeQuery = useListActiveDeliveriesQuery(undefined, {
    pollingInterval: useOrderPolling(),
  });
  const activeList = { ...activeQuery, items: [...failedOrders, ...openOrders] };
  const finishedList = usePagedList(PAGED_LISTS.listFinishedDeliveries, {}, { skip: isActiveTab });
  // Prefetch the branches, so that NewOrderScreen opens without a loading state.
  useListStoresQuery();

  // An order that ends leaves `openOrders`, but events do not add it to `finishedList`'s pages.
  const refetchFinishedList = useEffectEvent(() => {
    if (!isActiveTab) finishedList.refetch();
  });
  useEffect(() => refetchFinishedList(), [openOrders.length]);

  function openOrderForm() {
    setTab("active");
    navigation.navigate("NewOrder");
  }

  const listHeader = (
    <Column gap="gap">
      <SegmentedControl
        label={t("list.title")}
        options={[
          { value: "active", title: joinDetails(t("list.active.tab"), openOrders.length) },
          { value: "finished", title: t("list.finished.tab") },
        ]}
        value={tab}
        onChange={setTab}
      />
      {isActiveTab && ordersWithCourier.length > 0 && (
        <MapPreview orders={ordersWithCourier} onExpand={() => navigation.navigate("CourierMap")} />
      )}
    </Column>
  );

  return (
    <Screen
      header={{ title: t("list.title"), navigationButton: "menu" }}
      isScrollable={false}
      footer={<Button title={t("form.title")} icon="add" onPress={openOrderForm} />}
    >
      <PagedList
        list={isActiveTab ? activeList : finishedList}
        ListHeaderComponent={listHeader}
        renderItem={({ item }) => <OrderCard order={item} nowMs={nowMs} />}
        emptyState={
          <EmptyState
            illustration={isActiveTab ? <StorefrontIllustration /> : <ParcelIllustration />}
            title={t(`list.${tab}.emptyTitle`)}
            message={t(`list.${tab}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
