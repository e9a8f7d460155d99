import { useTranslation } from "react-i18next";
import Button from "../../components/buttons/Button";
import { useServices } from "../../hooks/useServices";
import { isAwaitingCustomer } from "./orderStatus";

/** @import { StoreDelivery } from "../../api/generated/types" */

/** @param {{ order: StoreDelivery }} props */
export default function ShareLinkButton({ order, ...buttonProps }) {
  const { t } = useTranslation("orders");
  const { links } = useServices();

  function shareLink() {
    const messageKey = isAwaitingCustomer(order) ? "link.locationMessage" : "link.trackingMessage";
    const message = t(messageKey, { name: order.customerName, store: order.store.name });
    links.shareText(`${message}\n${order.linkUrl}`);
  }

  return <Button icon="share-social" onPress={shareLink} {...buttonProps} />;
}
