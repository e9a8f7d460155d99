import { useTranslation } from "react-i18next";
import { DebtKind, Role } from "../../api/generated/enums";
import Banner from "../../components/status/Banner";
import { formatMoney } from "../../utils/money";

function describeDebt(t, balance, kind) {
  const { viewerRole, driver, store, orders } = balance;
  const items =
    kind === DebtKind.CASH
      ? formatMoney(balance)
      : t("deletion.debts.packageCount", { count: orders.length });
  const name = viewerRole === Role.STORE ? (driver.name ?? t("orders:deletedDriver")) : store.name;
  return t(`deletion.debts.${viewerRole}`, { name, items });
}

/**
 * Lists the cash and packages that the user owes or is owed, if any.
 * @param {{ balances: import("../../api/generated/types").Balances }} props
 */
export default function UnsettledDebts({ balances }) {
  const { t } = useTranslation("settings");
  const lines = [
    ...balances.items.map((balance) => describeDebt(t, balance, DebtKind.CASH)),
    ...balances.packages.map((balance) => describeDebt(t, balance, DebtKind.PACKAGE)),
  ];
  if (lines.length === 0) return null;
  return (
    <Banner
      icon="cash"
      title={t("deletion.debts.title")}
      message={[...lines, t("deletion.debts.advice")].join("\n")}
    />
  );
}
