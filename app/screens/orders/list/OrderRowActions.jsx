import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDismissFailedOrderMutation } from "../../../api/generated/endpoints";
import { DebtKind, DeliveryState } from "../../../api/generated/enums";
import Button from "../../../components/buttons/Button";
import CallButton from "../../../components/buttons/CallButton";
import Row from "../../../components/layout/Row";
import { useCommand } from "../../../hooks/useCommand";
import { PackageReceiptButton } from "../ReceiptButtons";
import SendAgainButton from "../SendAgainButton";
import SendLinkButton from "../SendLinkButton";
import { isAwaitingCustomer } from "../orderStatus";

/** @import { StoreDelivery } from "../../../api/generated/types" */

const MAIN_BUTTON = { variant: "tinted", isCompact: true, style: { flexGrow: 1 } };
const SECOND_BUTTON = { ...MAIN_BUTTON, variant: "secondary" };

function AwaitingCustomerActions({ order }) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const hasFee = order.state === DeliveryState.AWAITING_ACCEPTANCE;
  return (
    <>
      <SendLinkButton order={order} {...MAIN_BUTTON} />
      <Button
        title={t(hasFee ? "agreement.shortAction" : "address.set")}
        icon={hasFee ? "call" : "location"}
        onPress={() =>
          navigation.navigate(hasFee ? "FeeAgreement" : "OrderAddress", { deliveryId: order.id })
        }
        {...SECOND_BUTTON}
      />
    </>
  );
}

function ReturnActions({ order }) {
  const { t } = useTranslation("orders");
  return (
    <>
      <PackageReceiptButton order={order} {...MAIN_BUTTON} />
      <CallButton phone={order.driverPhone} label={t("detail.callDriver")} />
    </>
  );
}

function FailureActions({ order }) {
  const { t } = useTranslation("orders");
  const dismissOrder = useCommand(useDismissFailedOrderMutation());
  return (
    <>
      <SendAgainButton order={order} {...MAIN_BUTTON} />
      <Button
        title={t("list.dismiss")}
        isLoading={dismissOrder.isPending}
        onPress={() => dismissOrder.send({ deliveryId: order.id })}
        {...SECOND_BUTTON}
      />
    </>
  );
}

function renderActions(order) {
  if (isAwaitingCustomer(order)) return <AwaitingCustomerActions order={order} />;
  if (order.debt === DebtKind.PACKAGE) return <ReturnActions order={order} />;
  return order.isFailurePending ? <FailureActions order={order} /> : null;
}

/**
 * The next steps of an order that is waiting for its store, if it is.
 * @param {{ order: StoreDelivery }} props
 */
export default function OrderRowActions({ order }) {
  const actions = renderActions(order);
  return (
    actions && (
      <Row gap="small" canWrap>
        {actions}
      </Row>
    )
  );
}
