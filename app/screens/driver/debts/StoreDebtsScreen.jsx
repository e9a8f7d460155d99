import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import {
  useReportCashHandoverMutation,
  useReportPackageHandoverMutation,
} from "../../../api/generated/endpoints";
import { DebtKind, Role } from "../../../api/generated/enums";
import { StorefrontIllustration } from "../../../components/art/storeIllustrations";
import Button from "../../../components/buttons/Button";
import CallButton from "../../../components/buttons/CallButton";
import IconButton from "../../../components/buttons/IconButton";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import DetailRow from "../../../components/lists/DetailRow";
import ListRow from "../../../components/lists/ListRow";
import Screen from "../../../components/screen/Screen";
import Banner from "../../../components/status/Banner";
import EmptyState from "../../../components/status/EmptyState";
import QueryContent from "../../../components/status/QueryContent";
import MoneyFigure from "../../../components/text/MoneyFigure";
import Text from "../../../components/text/Text";
import { useBalances } from "../../../hooks/useBalances";
import { useCommand } from "../../../hooks/useCommand";
import { useConfirm } from "../../../hooks/useConfirm";
import { useServerNow } from "../../../hooks/useServerNow";
import { useServices } from "../../../hooks/useServices";
import { selectUnreportedCash } from "../../../store/cash/selectors";
import { formatDayAndTime } from "../../../utils/dates";
import { isHeldByCourier } from "../../../utils/deliveries";
import { formatMoney, getGoodsAmount, isZeroAmount, sumMoney } from "../../../utils/money";
import { joinDetails } from "../../../utils/text";

/** @import { Balance } from "../../../api/generated/types" */

function StoreRow({ store, subtitle }) {
  const { t } = useTranslation("courier");
  const { links } = useServices();
  return (
    <ListRow
      icon="storefront"
      title={store.name}
      subtitle={subtitle}
      trailing={
        <Row gap="small">
          <CallButton phone={store.phone} label={t("callStore")} />
          <IconButton
            icon="navigate"
            label={t("driver:job.navigate")}
            variant="neutral"
            onPress={() => links.openDirections(store)}
          />
        </Row>
      }
    />
  );
}

function HandoverButton({ kind, store, orders, isPrimary }) {
  const { t } = useTranslation("courier");
  const confirm = useConfirm();
  const cashMutation = useReportCashHandoverMutation();
  const packageMutation = useReportPackageHandoverMutation();
  const reportHandover = useCommand(kind === DebtKind.CASH ? cashMutation : packageMutation);

  async function confirmHandover() {
    const amount = formatMoney(sumMoney(orders.map(getGoodsAmount)));
    const isConfirmed = await confirm({
      icon: kind === DebtKind.CASH ? "cash" : "cube",
      title: t(`debt.${kind}.confirmTitle`, { amount }),
      message: t("debt.confirmMessage", { store: store.name }),
      confirmLabel: t("debt.confirm"),
      cancelLabel: t("debt.notYet"),
      hasTapGuard: true,
    });
    const deliveryIds = orders.map(({ id }) => id);
    if (isConfirmed) await reportHandover.send({ body: { deliveryIds } });
  }

  return (
    <Button
      title={t(`debt.${kind}.action`)}
      variant={isPrimary ? "primary" : "tinted"}
      isCompact={!isPrimary}
      isLoading={reportHandover.isPending}
      onPress={confirmHandover}
    />
  );
}

/** @param {{ balance: Balance }} props */
function DebtCard({ kind, balance: { store, orders, ownerDeletedAt }, isPrimary }) {
  const { t } = useTranslation("courier");
  const nowMs = useServerNow();
  const heldOrders = orders.filter(isHeldByCourier);
  const isCash = kind === DebtKind.CASH;

  return (
    <Card>
      <StoreRow
        store={store}
        subtitle={t(heldOrders.length > 0 ? `debt.${kind}.label` : "debt.unconfirmed")}
      />
      {ownerDeletedAt && <Banner icon="alert-circle" message={t("debt.ownerDeleted")} />}
      <Divider />
      <Column gap="small">
        {orders.map((order) => (
          <DetailRow
            key={order.id}
            label={joinDetails(
              t("order", { number: order.number }),
              order.handedOverAt && t("debt.handedOver"),
            )}
            value={
              isCash ? formatMoney(getGoodsAmount(order)) : formatDayAndTime(order.endedAt, nowMs)
            }
          />
        ))}
        {isCash && heldOrders.length > 1 && (
          <DetailRow
            label={t("debt.total")}
            value={formatMoney(sumMoney(heldOrders.map(getGoodsAmount)))}
            isTotal
          />
        )}
      </Column>
      {heldOrders.length > 0 && (
        <HandoverButton kind={kind} store={store} orders={heldOrders} isPrimary={isPrimary} />
      )}
    </Card>
  );
}

/** The cash and the packages that the driver owes, until each store confirms them. */
export default function StoreDebtsScreen() {
  const { t } = useTranslation("courier");
  const { query, cash, packages } = useBalances(Role.DRIVER);
  const unreportedCash = useSelector(selectUnreportedCash);
  const debts = [
    ...cash.map((balance) => ({ kind: DebtKind.CASH, balance })),
    ...packages.map((balance) => ({ kind: DebtKind.PACKAGE, balance })),
  ];
  const heldOrders = cash.flatMap(({ orders }) => orders.filter(isHeldByCourier));
  const heldCash = sumMoney([...heldOrders.map(getGoodsAmount), ...unreportedCash]);

  return (
    <Screen header={{ title: t("debt.title") }}>
      {query.currentData && !isZeroAmount(heldCash) && (
        <Column accessible>
          <Text variant="secondary">{t("debt.total")}</Text>
          <MoneyFigure money={heldCash} />
        </Column>
      )}
      {unreportedCash.map((debt) => (
        <Card key={debt.store.id}>
          <StoreRow store={debt.store} subtitle={t("debt.unreported")} />
          <DetailRow label={t("debt.total")} value={formatMoney(debt)} isTotal />
        </Card>
      ))}
      <QueryContent query={query}>
        {() =>
          debts.length + unreportedCash.length === 0 ? (
            <EmptyState
              illustration={<StorefrontIllustration />}
              title={t("debt.emptyTitle")}
              message={t("debt.emptyMessage")}
            />
          ) : (
            debts.map((debt, index) => (
              <DebtCard key={debt.balance.orders[0].id} {...debt} isPrimary={index === 0} />
            ))
          )
        }
      </QueryContent>
    </Screen>
  );
}
