import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../../components/buttons/Button";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import DriverSummary from "../../../components/people/DriverSummary";
import { useServices } from "../../../hooks/useServices";

/** @import { StoreDelivery } from "../../../api/generated/types" */

/**
 * `driverPhone` is null once the order has ended, and the button then opens a ticket.
 * @param {{ order: StoreDelivery }} props
 */
export default function CourierSection({ order }) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const { links } = useServices();
  return (
    <Column gap="gap">
      <DriverSummary driver={order.driver} />
      {order.driverPhone ? (
        <Button
          title={t("detail.callDriver")}
          icon="call"
          variant="secondary"
          isCompact
          onPress={() => links.openDialer(order.driverPhone)}
        />
      ) : (
        <Button
          title={t("detail.getHelp")}
          icon="help-buoy"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate("NewTicket", { deliveryId: order.id })}
        />
      )}
      <Divider />
    </Column>
  );
}
