import { useTranslation } from "react-i18next";
import {
  useConfirmCashReceiptMutation,
  useConfirmPackageReceiptMutation,
} from "../../api/generated/endpoints";
import Button from "../../components/buttons/Button";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { playHaptic } from "../../services/haptics";
import { formatNumber } from "../../utils/format";
import { formatMoney, getGoodsAmount, sumMoney } from "../../utils/money";

/** Asks for confirmation with `dialog`, because a receipt cannot be undone. */
function ReceiptButton({ mutation, orders, dialog, ...buttonProps }) {
  const { t } = useTranslation("orders");
  const confirm = useConfirm();
  const sendReceipt = useCommand(mutation, { onSuccess: () => playHaptic("success") });

  async function confirmReceipt() {
    const isConfirmed = await confirm({
      ...dialog,
      confirmLabel: t("receipt.confirm"),
      cancelLabel: t("receipt.notYet"),
      hasTapGuard: true,
    });
    const deliveryIds = orders.map(({ id }) => id);
    if (isConfirmed) await sendReceipt.send({ body: { deliveryIds } });
  }

  return <Button isLoading={sendReceipt.isPending} onPress={confirmReceipt} {...buttonProps} />;
}

/** Settles the cash that `driver` collected for `orders`. */
export function CashReceiptButton({ driver, orders, ...buttonProps }) {
  const { t } = useTranslation("orders");
  const money = sumMoney(orders.map(getGoodsAmount));
  return (
    <ReceiptButton
      mutation={useConfirmCashReceiptMutation()}
      orders={orders}
      title={t("receipt.cash.action", { amount: formatMoney(money, formatNumber) })}
      dialog={{
        icon: "cash",
        title: t("receipt.cash.title", {
          amount: formatMoney(money),
          name: driver.name || t("deletedDriver"),
        }),
        message: t("receipt.cash.message"),
      }}
      {...buttonProps}
    />
  );
}

/** Confirms that the package of the undelivered `order` is back. */
export function PackageReceiptButton({ order, ...buttonProps }) {
  const { t } = useTranslation("orders");
  return (
    <ReceiptButton
      mutation={useConfirmPackageReceiptMutation()}
      orders={[order]}
      title={t("receipt.package.action")}
      icon="cube"
      dialog={{
        icon: "cube",
        title: t("receipt.package.title", { number: order.number }),
        message: t("receipt.package.message"),
      }}
      {...buttonProps}
    />
  );
}
