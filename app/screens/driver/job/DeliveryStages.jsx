import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import {
  usePickUpDeliveryMutation,
  useReportPackageHandoverMutation,
} from "../../../api/generated/endpoints";
import Button from "../../../components/buttons/Button";
import Chip from "../../../components/buttons/Chip";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import DetailRow from "../../../components/lists/DetailRow";
import ListRow from "../../../components/lists/ListRow";
import Banner from "../../../components/status/Banner";
import { useCommand } from "../../../hooks/useCommand";
import { useServices } from "../../../hooks/useServices";
import { playHaptic } from "../../../services/haptics";
import { destinationReached, returnNoticeClosed } from "../../../store/driver/driverSlice";
import { getDropCoordinate } from "../../../utils/deliveries";
import { formatFare, getLocalizedText } from "../../../utils/format";
import { formatMoney, getGoodsAmount, isZeroAmount } from "../../../utils/money";
import { getTripLeg } from "../../../utils/routeProgress";
import { isolateText, joinDetails } from "../../../utils/text";
import ArrivalLinks from "./ArrivalLinks";
import CancelDeliveryButton from "./CancelDeliveryButton";
import CashDueCard from "./CashDueCard";
import CompleteButton from "./CompleteButton";
import CustomerDetails, { DeliveryNote } from "./CustomerDetails";
import LegSummary from "./LegSummary";
import NavigationRow from "./NavigationRow";
import { useArrivalConfirmation } from "./useArrivalConfirmation";

/** @import { CourierDelivery } from "../../../api/generated/types" */

function DeliveryAmounts({ delivery }) {
  const { t } = useTranslation("courier");
  const goods = getGoodsAmount(delivery);
  const goodsAmount = isZeroAmount(goods) ? t("amounts.nothingDue") : formatMoney(goods);
  return (
    <Column gap="tiny">
      <DetailRow label={t("amounts.fee")} value={formatFare(delivery.feeLbp, delivery.lbpPerUsd)} />
      <DetailRow label={t("amounts.goods")} value={goodsAmount} />
    </Column>
  );
}

/** Calls the store if it has a public number, and with `hasCustomer` also the customer. */
function CallChips({ delivery: { store, customerPhone }, hasCustomer }) {
  const { t } = useTranslation("courier");
  const { links } = useServices();
  if (!store.phone && !hasCustomer) return null;
  return (
    <Row gap="small" canWrap>
      {Boolean(store.phone) && (
        <Chip icon="call" title={t("callStore")} onPress={() => links.openDialer(store.phone)} />
      )}
      {hasCustomer && (
        <Chip
          icon="call"
          title={t("common:actions.callCustomer")}
          onPress={() => links.openDialer(customerPhone)}
        />
      )}
    </Row>
  );
}

function FailureButton({ delivery }) {
  const { t } = useTranslation("courier");
  const navigation = useNavigation();
  return (
    <Button
      title={t("failure.title")}
      variant="dangerLink"
      isCompact
      onPress={() => navigation.navigate("DeliveryFailure", { deliveryId: delivery.id })}
    />
  );
}

/** @param {{ job: CourierDelivery }} props */
export function ToStorePanel({ job: delivery }) {
  const { t } = useTranslation("courier");
  return (
    <>
      <LegSummary label={t("toStore")} placeName={delivery.store.name} leg={delivery.approach} />
      <Divider />
      <ListRow
        icon="cube"
        title={t("order", { number: delivery.number })}
        subtitle={joinDetails(
          isolateText(delivery.customerName),
          getLocalizedText(delivery.destinationName),
        )}
      />
      <DeliveryNote icon="document-text" note={delivery.note} />
      <CallChips delivery={delivery} hasCustomer />
      <Card variant="panel">
        <DeliveryAmounts delivery={delivery} />
      </Card>
    </>
  );
}

/** @param {{ job: CourierDelivery }} props */
export function ToStoreActions({ job: delivery }) {
  const { t } = useTranslation("courier");
  const pickUpDelivery = useCommand(usePickUpDeliveryMutation(), {
    onSuccess: () => playHaptic("success"),
  });
  return (
    <>
      <NavigationRow
        coordinate={delivery.store}
        title={t("confirmPickup")}
        isLoading={pickUpDelivery.isPending}
        onPress={() => pickUpDelivery.send({ deliveryId: delivery.id })}
      />
      <CancelDeliveryButton delivery={delivery} />
    </>
  );
}

/** @param {{ job: CourierDelivery }} props */
export function ToCustomerPanel({ job: delivery }) {
  const { t } = useTranslation("courier");
  return (
    <>
      <LegSummary
        label={t("toCustomer", { number: delivery.number })}
        placeName={getLocalizedText(delivery.destinationName)}
        placeArea={getLocalizedText(delivery.destinationArea)}
        leg={getTripLeg(delivery)}
      />
      <Divider />
      <CustomerDetails delivery={delivery} />
      <CallChips delivery={delivery} />
      <Card variant="panel">
        <DeliveryAmounts delivery={delivery} />
      </Card>
    </>
  );
}

/** @param {{ job: CourierDelivery }} props */
export function ToCustomerActions({ job: delivery }) {
  const { t } = useTranslation("courier");
  const dispatch = useDispatch();
  const confirmArrival = useArrivalConfirmation(delivery);

  async function reportArrival() {
    if (await confirmArrival()) dispatch(destinationReached(delivery.id));
  }

  return (
    <>
      <NavigationRow
        coordinate={getDropCoordinate(delivery)}
        title={t("driver:job.arrived")}
        onPress={reportArrival}
      />
      <FailureButton delivery={delivery} />
    </>
  );
}

/** @param {{ job: CourierDelivery }} props */
export function DeliveryPaymentPanel({ job: delivery }) {
  const { t } = useTranslation("courier");
  return (
    <>
      <CustomerDetails delivery={delivery} />
      <CashDueCard job={delivery} details={t("order", { number: delivery.number })}>
        <DeliveryAmounts delivery={delivery} />
      </CashDueCard>
    </>
  );
}

/** @param {{ job: CourierDelivery }} props */
export function DeliveryPaymentActions({ job: delivery }) {
  return (
    <>
      <CompleteButton job={delivery} />
      <ArrivalLinks coordinate={getDropCoordinate(delivery)}>
        <FailureButton delivery={delivery} />
      </ArrivalLinks>
    </>
  );
}

/** @param {{ job: CourierDelivery }} props */
export function OrderReturnPanel({ job: delivery }) {
  const { t } = useTranslation("courier");
  return (
    <>
      <LegSummary
        label={t("return.label", { number: delivery.number })}
        placeName={delivery.store.name}
      />
      <Banner icon="cube" title={t("return.owed")} message={t("return.message")} />
      <CallChips delivery={delivery} />
    </>
  );
}

/** @param {{ job: CourierDelivery }} props */
export function OrderReturnActions({ job: delivery }) {
  const { t } = useTranslation("courier");
  const dispatch = useDispatch();
  const closeNotice = () => dispatch(returnNoticeClosed());
  const reportReturn = useCommand(useReportPackageHandoverMutation(), { onSuccess: closeNotice });
  return (
    <>
      <NavigationRow
        coordinate={delivery.store}
        title={t("return.done")}
        isLoading={reportReturn.isPending}
        onPress={() => reportReturn.send({ body: { deliveryIds: [delivery.id] } })}
      />
      <Button title={t("return.later")} variant="link" isCompact onPress={closeNotice} />
    </>
  );
}
