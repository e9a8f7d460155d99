import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import Button from "../../../components/buttons/Button";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Text from "../../../components/text/Text";
import { useServices } from "../../../hooks/useServices";
import { formatDate, formatTime } from "../../../utils/dates";
import { showToast } from "../../../utils/toast";
import SendLinkButton, { buildLinkMessage, hasMobileCustomer } from "../SendLinkButton";

/** @import { StoreDelivery } from "../../../api/generated/types" */

const BUTTON_PROPS = { variant: "secondary", isCompact: true };

/** @param {{ order: StoreDelivery }} props */
export default function LinkSection({ order }) {
  const { t } = useTranslation("orders");
  const { links } = useServices();
  const expiry = { date: formatDate(order.linkExpiresAt), time: formatTime(order.linkExpiresAt) };

  async function copyLink() {
    await setStringAsync(order.linkUrl);
    showToast("success", t("link.copied"));
  }

  return (
    <Column gap="small">
      <Column>
        <Text role="heading" variant="label">
          {t("link.title")}
        </Text>
        <Text variant="secondary" isLeftToRight numberOfLines={1}>
          {order.linkUrl}
        </Text>
        {!order.acceptedAt && <Text variant="caption">{t("link.expiry", expiry)}</Text>}
      </Column>
      <Row gap="small" canWrap>
        {order.acceptedAt && <SendLinkButton order={order} {...BUTTON_PROPS} />}
        {hasMobileCustomer(order) && (
          <Button
            title={t("link.sms")}
            icon="chatbubble"
            onPress={() => links.composeSms([order.customerPhone], buildLinkMessage(order))}
            {...BUTTON_PROPS}
          />
        )}
        <Button title={t("link.copy")} icon="copy" onPress={copyLink} {...BUTTON_PROPS} />
      </Row>
    </Column>
  );
}
