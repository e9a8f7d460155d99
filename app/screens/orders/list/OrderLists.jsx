import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useDebounce } from "use-debounce";
import { PAGED_LISTS } from "../../../api/generated/pagedLists";
import { SearchIllustration } from "../../../components/art/placeIllustrations";
import {
  ParcelIllustration,
  StorefrontIllustration,
} from "../../../components/art/storeIllustrations";
import PagedList from "../../../components/lists/PagedList";
import EmptyState from "../../../components/status/EmptyState";
import { usePagedList } from "../../../hooks/usePagedList";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectActiveOrders } from "../../../store/deliveries/selectors";
import { isDeliveryOpen } from "../../../utils/deliveries";
import OrderRow from "./OrderRow";
import { filterOrders } from "./orderFilter";

const SEARCH_DELAY_MS = 300;

function OrderList({ list, filter, emptyState, ...rowProps }) {
  const { t } = useTranslation("orders");
  const nowMs = useServerNow();
  const noMatchState = {
    illustration: <SearchIllustration />,
    title: t("list.noMatch.title"),
    message: t("list.noMatch.message"),
  };

  return (
    <PagedList
      list={list}
      hasDividers
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <OrderRow order={item} nowMs={nowMs} {...rowProps} />}
      emptyState={<EmptyState {...(filter.query.trim() ? noMatchState : emptyState)} />}
    />
  );
}

/** Lists the stored snapshots. `query` is the request that refreshes them. */
export function ActiveOrderList({ query, filter, showsBranch }) {
  const { t } = useTranslation("orders");
  const orders = filterOrders(useSelector(selectActiveOrders), filter);

  return (
    <OrderList
      list={{ ...query, items: orders }}
      filter={filter}
      showsBranch={showsBranch}
      hasActions
      emptyState={{
        illustration: <StorefrontIllustration />,
        title: t("list.active.emptyTitle"),
        message: t("list.active.emptyMessage"),
      }}
    />
  );
}

export function FinishedOrderList({ filter, showsBranch }) {
  const { t } = useTranslation("orders");
  const [query] = useDebounce(filter.query.trim() || undefined, SEARCH_DELAY_MS);
  const list = usePagedList(PAGED_LISTS.listFinishedDeliveries, { query, storeId: filter.storeId });
  const openCount = useSelector((state) => selectActiveOrders(state).filter(isDeliveryOpen).length);

  // An order that ends lowers `openCount`, but events do not add it to the pages of `list`.
  const refetchList = useEffectEvent(() => {
    list.refetch();
  });
  useEffect(() => refetchList(), [openCount]);

  return (
    <OrderList
      list={list}
      filter={filter}
      showsBranch={showsBranch}
      emptyState={{
        illustration: <ParcelIllustration />,
        title: t("list.finished.emptyTitle"),
        message: t("list.finished.emptyMessage"),
      }}
    />
  );
}
