import { useTranslation } from "react-i18next";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Avatar from "../../../components/people/Avatar";
import Plate from "../../../components/people/Plate";
import Text from "../../../components/text/Text";
import { useConfig } from "../../../hooks/useConfig";
import { useDriverPosition } from "../../../hooks/useDriverPosition";
import { useServerNow } from "../../../hooks/useServerNow";
import { formatDuration } from "../../../utils/format";
import { getFirstName } from "../../../utils/text";

export default function CourierRow({ order }) {
  const { t } = useTranslation("orders");
  const staleAgeMs = useConfig().stalePositionSeconds * 1000;
  const nowMs = useServerNow(staleAgeMs);
  const position = useDriverPosition(order);
  const isCurrent = position && nowMs - Date.parse(position.recordedAt) <= staleAgeMs;

  return (
    <Row gap="small">
      <Avatar name={order.driver.name} size={28} />
      <Column isFlexible>
        <Text variant="secondary" numberOfLines={1}>
          {t("list.courier", {
            name: getFirstName(order.driver.name),
            eta: isCurrent ? formatDuration(position.etaSeconds) : t("list.noSignal"),
          })}
        </Text>
      </Column>
      <Plate plate={order.driver.plate} />
    </Row>
  );
}
