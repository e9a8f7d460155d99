import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import IconButton from "../../../components/buttons/IconButton";
import Card from "../../../components/layout/Card";
import Row from "../../../components/layout/Row";
import ListRow from "../../../components/lists/ListRow";
import { useConfirm } from "../../../hooks/useConfirm";
import { useServices } from "../../../hooks/useServices";
import { storeDebtPaid } from "../../../store/driver/driverSlice";
import { formatCurrency } from "../../../utils/format";

/** Cash that the driver collected for a store's goods, and has not yet handed to that store. */
export default function StoreDebtRow({ debt: { store, amountLbp } }) {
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
              variant="tinted"
              onPress={confirmPayment}
            />
          </Row>
        }
      />
    </Card>
  );
}
