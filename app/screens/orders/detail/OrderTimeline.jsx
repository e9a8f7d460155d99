import { useTranslation } from "react-i18next";
import { DeliveryState } from "../../../api/generated/enums";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { useServerNow } from "../../../hooks/useServerNow";
import { formatDayAndTime } from "../../../utils/dates";
import { describeOrderStatus } from "../orderStatus";

/** @import { Order } from "../../../utils/deliveries" */

const STEP_FIELDS = [
  "createdAt",
  "acceptedAt",
  "assignedAt",
  "pickedUpAt",
  "handedOverAt",
  "settledAt",
];

function listEntries(t, order) {
  const steps = STEP_FIELDS.map((field) => {
    const step = field === "acceptedAt" && order.isFeeAgreedByPhone ? "agreedByPhone" : field;
    return { label: t(`timeline.${step}`), time: order[field] };
  });
  // A snapshot that release 1.1.0 stored on the phone has no `unassignments`.
  const unassignments = (order.unassignments ?? []).map(({ reason, unassignedAt }) => ({
    label: t(`timeline.${reason}`),
    time: unassignedAt,
    isFailure: true,
  }));
  const ending = {
    label: describeOrderStatus(order).badge,
    time: order.endedAt,
    isFailure: order.state !== DeliveryState.DELIVERED,
  };
  return [...steps, ...unassignments, ending]
    .filter(({ time }) => time)
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
}

/** @param {{ order: Order }} props */
export default function OrderTimeline({ order }) {
  const { t } = useTranslation("orders");
  const nowMs = useServerNow();

  return (
    <Column gap="gap">
      {listEntries(t, order).map(({ label, time, isFailure }) => (
        <Row key={`${label}:${time}`} accessible gap="small">
          <Icon
            name={isFailure ? "close-circle" : "checkmark-circle"}
            size={18}
            color={isFailure ? "danger" : "success"}
          />
          <Column isFlexible>
            <Text variant="secondary" color="text">
              {label}
            </Text>
          </Column>
          <Text variant="caption">{formatDayAndTime(time, nowMs)}</Text>
        </Row>
      ))}
    </Column>
  );
}
