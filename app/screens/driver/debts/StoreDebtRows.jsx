import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Role } from "../../../api/generated/enums";
import LinkRow from "../../../components/lists/LinkRow";
import { useBalances } from "../../../hooks/useBalances";
import { selectUnreportedCash } from "../../../store/cash/selectors";
import { isHeldByCourier } from "../../../utils/deliveries";
import { formatMoney, getGoodsAmount, sumMoney } from "../../../utils/money";

/** Returns the name of the one store of `debts`, or the number of their stores. */
function describeStores(t, debts) {
  const storeCount = new Set(debts.map(({ store }) => store.id)).size;
  return storeCount === 1 ? debts[0].store.name : t("debt.storeCount", { count: storeCount });
}

function listDebts(balances) {
  return balances.flatMap(({ store, orders }) =>
    orders.map((order) => ({ ...order, ...getGoodsAmount(order), store })),
  );
}

/** The cash and the packages that the driver holds for stores. Each row opens StoreDebts. */
export default function StoreDebtRows() {
  const { t } = useTranslation("courier");
  const navigation = useNavigation();
  // QueryObserver keeps the result current.
  const { cash, packages } = useBalances(Role.DRIVER, { refetchOnMountOrArgChange: false });
  const unreportedCash = useSelector(selectUnreportedCash);
  const heldCash = [...listDebts(cash).filter(isHeldByCourier), ...unreportedCash];
  const heldPackages = listDebts(packages).filter(isHeldByCourier);
  const balances = [...cash, ...packages];
  const openDebts = () => navigation.navigate("StoreDebts");

  if (heldCash.length + heldPackages.length === 0) {
    return (
      balances.length > 0 && (
        <LinkRow
          icon="time"
          title={t("debt.unconfirmed")}
          subtitle={describeStores(t, balances)}
          onPress={openDebts}
        />
      )
    );
  }
  return (
    <>
      {heldCash.length > 0 && (
        <LinkRow
          icon="storefront"
          tone="warning"
          title={t("debt.held", { amount: formatMoney(sumMoney(heldCash)) })}
          subtitle={t("debt.recipient", { store: describeStores(t, heldCash) })}
          onPress={openDebts}
        />
      )}
      {heldPackages.length > 0 && (
        <LinkRow
          icon="cube"
          tone="warning"
          title={t("debt.packageCount", { count: heldPackages.length })}
          subtitle={t("debt.recipient", { store: describeStores(t, heldPackages) })}
          onPress={openDebts}
        />
      )}
    </>
  );
}
