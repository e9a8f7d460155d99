import { useTranslation } from "react-i18next";
import Button from "../../components/buttons/Button";
import { useServices } from "../../hooks/useServices";
import { i18n } from "../../locales/i18n";
import { normalizePhone } from "../../utils/phone";
import { isAwaitingCustomer } from "./orderStatus";

/** @import { StoreDelivery } from "../../api/generated/types" */

export function hasMobileCustomer({ customerPhone }) {
  return normalizePhone(customerPhone) !== null;
}

/** @param {StoreDelivery} order */
export function buildLinkMessage(order) {
  const step = isAwaitingCustomer(order) ? order.state : "tracking";
  const names = { name: order.customerName, store: order.store.name };
  return `${i18n.t(`orders:link.messages.${step}`, names)}\n${order.linkUrl}`;
}

/**
 * Opens WhatsApp with the link's message for the customer. A landline gets the share sheet.
 * @param {{ order: StoreDelivery }} props
 */
export default function SendLinkButton({ order, ...buttonProps }) {
  const { t } = useTranslation("orders");
  const { links } = useServices();
  const isMobile = hasMobileCustomer(order);

  function sendLink() {
    const message = buildLinkMessage(order);
    if (isMobile) links.composeWhatsAppMessage(order.customerPhone, message);
    else links.shareText(message);
  }

  return (
    <Button
      title={t("link.send")}
      icon={isMobile ? "logo-whatsapp" : "share-social"}
      onPress={sendLink}
      {...buttonProps}
    />
  );
}
