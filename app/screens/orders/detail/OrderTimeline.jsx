import { useTranslation } from "react-i18next";
import { DeliveryState } from "../../../api/generated/enums";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { useServerNow } from "../../../hooks/useServerNow";
import { formatDayAndTime } from "../../../utils/dates";
import { describeOrderStatus } from "../orderStatus";

const TIME_FIELDS = ["createdAt", "acceptedAt", "assignedAt", "pickedUpAt", "endedAt"];

export default function OrderTimeline({ order }) {
  const { t } = useTranslation("orders");
  const nowMs = useServerNow();

  return (
    <Card>
      {TIME_FIELDS.filter((field) => order[field]).map((field) => {
        const isEndTime = field === "endedAt";
        const isFailure = isEndTime && order.state !== DeliveryState.DELIVERED;
        return (
          <Row key={field} accessible gap="small">
            <Icon
              name={isFailure ? "close-circle" : "checkmark-circle"}
              size={18}
              color={isFailure ? "danger" : "success"}
            />
            <Column isFlexible>
              <Text variant="secondary" color="text">
                {isEndTime ? describeOrderStatus(order).badge : t(`timeline.${field}`)}
              </Text>
            </Column>
            <Text variant="caption">{formatDayAndTime(order[field], nowMs)}</Text>
          </Row>
        );
      })}
    </Card>
  );
}
