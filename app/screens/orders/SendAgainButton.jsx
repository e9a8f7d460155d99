import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useResendDeliveryMutation } from "../../api/generated/endpoints";
import Button from "../../components/buttons/Button";
import { useCommand } from "../../hooks/useCommand";
import { navigateWhenFocused } from "../../utils/navigation";

/** @import { Order } from "../../utils/deliveries" */

/**
 * Opens the resulting order: the same one searching again, or a copy with a new link.
 * @param {{ order: Order }} props
 */
export default function SendAgainButton({ order, ...buttonProps }) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const resendOrder = useCommand(useResendDeliveryMutation(), {
    onSuccess: ({ id }) =>
      navigateWhenFocused(navigation, () => navigation.navigate("OrderDetail", { deliveryId: id })),
  });

  return (
    <Button
      title={t("sendAgain")}
      icon="refresh"
      isLoading={resendOrder.isPending}
      onPress={() => resendOrder.send({ deliveryId: order.id })}
      {...buttonProps}
    />
  );
}
