import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { DeliveryFailureReason } from "../../../api/generated/enums";
import Button from "../../../components/buttons/Button";
import { getDropCoordinate } from "../../../utils/deliveries";

/** @import { Customer, StoreDelivery } from "../../../api/generated/types" */

/** @returns {Customer} */
function getCustomer(order) {
  const { customerName, customerPhone, destinationName, buildingNote, failureReason } = order;
  const hasAddress = destinationName && failureReason !== DeliveryFailureReason.WRONG_ADDRESS;
  return {
    name: customerName,
    phone: customerPhone,
    location: hasAddress ? { ...getDropCoordinate(order), destinationName, buildingNote } : null,
  };
}

/**
 * Opens the order form with the customer, address and branch of `order`.
 * @param {{ order: StoreDelivery }} props
 */
export default function OrderAgainButton({ order, ...buttonProps }) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  return (
    <Button
      title={t("orderAgain")}
      icon="repeat"
      onPress={() =>
        navigation.replace("NewOrder", { storeId: order.storeId, customer: getCustomer(order) })
      }
      {...buttonProps}
    />
  );
}
