import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Text from "../../../components/text/Text";
import { formatDate, formatTime } from "../../../utils/dates";
import { showToast } from "../../../utils/toast";
import ShareLinkButton from "../ShareLinkButton";
import { isAwaitingCustomer } from "../orderStatus";

/** @import { StoreDelivery } from "../../../api/generated/types" */

/** @param {{ order: StoreDelivery }} props */
export default function LinkCard({ order }) {
  const { t } = useTranslation("orders");

  async function copyLink() {
    await setStringAsync(order.linkUrl);
    showToast("success", t("link.copied"));
  }

  return (
    <Card variant="panel">
      <Column>
        <Text role="heading" variant="label">
          {t("link.title")}
        </Text>
        <Text variant="secondary" color="brandText" isLeftToRight numberOfLines={1}>
          {order.linkUrl}
        </Text>
      </Column>
      <Row gap="small">
        <ShareLinkButton
          order={order}
          variant={isAwaitingCustomer(order) ? "primary" : "surface"}
          title={t("link.send")}
          style={styles.shareButton}
        />
        <Button title={t("link.copy")} icon="copy-outline" variant="surface" onPress={copyLink} />
      </Row>
      <Text variant="caption">
        {t("link.expiry", {
          date: formatDate(order.linkExpiresAt),
          time: formatTime(order.linkExpiresAt),
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  shareButton: { flex: 1 },
});
