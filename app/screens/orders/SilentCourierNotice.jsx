import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  useCloseFlaggedDeliveryMutation,
  useReleaseDeliveryDriverMutation,
} from "../../api/generated/endpoints";
import Button from "../../components/buttons/Button";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import Banner from "../../components/status/Banner";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { useServerNow } from "../../hooks/useServerNow";
import { formatDayAndTime } from "../../utils/dates";

/** @import { Order } from "../../utils/deliveries" */

function ReplaceCourierButton({ order }) {
  const { t } = useTranslation("orders");
  const releaseCourier = useCommand(useReleaseDeliveryDriverMutation());
  return (
    <Button
      title={t("silence.replace")}
      variant="tinted"
      isCompact
      isLoading={releaseCourier.isPending}
      onPress={() => releaseCourier.send({ deliveryId: order.id })}
    />
  );
}

function CloseOrderButton({ order, isDelivered }) {
  const { t } = useTranslation("orders");
  const confirm = useConfirm();
  const closeOrder = useCommand(useCloseFlaggedDeliveryMutation());
  const outcome = isDelivered ? "delivered" : "notDelivered";

  async function confirmClosure() {
    const isConfirmed = await confirm({
      icon: isDelivered ? "checkmark-circle" : "close-circle",
      title: t(`silence.${outcome}.title`, { number: order.number }),
      message: t(`silence.${outcome}.message`),
      confirmLabel: t("silence.confirm"),
      isDestructive: !isDelivered,
    });
    if (isConfirmed) await closeOrder.send({ deliveryId: order.id, body: { isDelivered } });
  }

  return (
    <Button
      title={t(`silence.${outcome}.action`)}
      variant="secondary"
      isCompact
      isLoading={closeOrder.isPending}
      onPress={confirmClosure}
      style={styles.closeButton}
    />
  );
}

/**
 * Offers another courier before pickup, and closing the order afterwards.
 * @param {{ order: Order }} props An order for which hasSilentCourier is true.
 */
export default function SilentCourierNotice({ order }) {
  const { t } = useTranslation("orders");
  const time = formatDayAndTime(order.driverSilentSince, useServerNow());
  return (
    <Column gap="small">
      <Banner
        icon="cloud-offline"
        title={t("silence.title")}
        message={t(order.isFlagged ? "silence.afterPickup" : "silence.beforePickup", { time })}
      />
      {order.isFlagged ? (
        <Row gap="small" canWrap>
          <CloseOrderButton order={order} isDelivered />
          <CloseOrderButton order={order} isDelivered={false} />
        </Row>
      ) : (
        <ReplaceCourierButton order={order} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  closeButton: { flexGrow: 1 },
});
