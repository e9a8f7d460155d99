import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { DeliveryState } from "../../../api/generated/enums";
import IconButton from "../../../components/buttons/IconButton";
import LinkRow from "../../../components/lists/LinkRow";
import ListRow from "../../../components/lists/ListRow";
import RowList from "../../../components/lists/RowList";
import CustomerRow from "../../../components/people/CustomerRow";
import IconParagraph from "../../../components/text/IconParagraph";
import { getLocalizedText } from "../../../utils/format";
import { isolateText, joinDetails } from "../../../utils/text";

/** @import { StoreDelivery } from "../../../api/generated/types" */

/**
 * The customer, address, package and branch. Until the fee is accepted, the store can set the
 * address and record an agreement by phone.
 * @param {{ order: StoreDelivery }} props
 */
export default function OrderFacts({ order }) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const openScreen = (name) => navigation.navigate(name, { deliveryId: order.id });
  const isAwaitingAcceptance = order.state === DeliveryState.AWAITING_ACCEPTANCE;

  return (
    <RowList>
      {order.customerPhone ? (
        <CustomerRow delivery={order} icon="person" />
      ) : (
        <ListRow
          icon="person"
          title={t("erasedCustomer.name")}
          subtitle={t("erasedCustomer.reason")}
        />
      )}
      {order.state === DeliveryState.AWAITING_LOCATION && (
        <LinkRow
          icon="location"
          title={t("address.set")}
          subtitle={t("address.hint")}
          onPress={() => openScreen("OrderAddress")}
        />
      )}
      {order.destinationName && (
        <ListRow
          icon="location"
          title={getLocalizedText(order.destinationName)}
          subtitle={joinDetails(
            order.buildingNote ? isolateText(order.buildingNote) : t("detail.noBuildingNote"),
            getLocalizedText(order.destinationArea),
          )}
          trailing={
            isAwaitingAcceptance && (
              <IconButton
                icon="create-outline"
                label={t("address.change")}
                variant="neutral"
                onPress={() => openScreen("OrderAddress")}
              />
            )
          }
        />
      )}
      {isAwaitingAcceptance && (
        <LinkRow
          icon="checkmark-done"
          title={t("agreement.title")}
          subtitle={t("agreement.hint")}
          onPress={() => openScreen("FeeAgreement")}
        />
      )}
      {Boolean(order.note) && (
        <IconParagraph icon="cube" title={isolateText(order.note)} text={t("detail.package")} />
      )}
      <ListRow icon="storefront" title={order.store.name} subtitle={t("branch")} />
    </RowList>
  );
}
