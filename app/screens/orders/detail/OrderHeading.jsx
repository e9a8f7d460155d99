import { DeliveryState } from "../../../api/generated/enums";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import StepProgress from "../../../components/status/StepProgress";
import IconTile from "../../../components/text/IconTile";
import Text from "../../../components/text/Text";
import EtaTile from "../../../components/trip/EtaTile";
import { hasActiveCourier, isDeliveryOpen } from "../../../utils/deliveries";
import { describeOrderStatus, OPEN_STATES } from "../orderStatus";

export default function OrderHeading({ order }) {
  const { title, message, tone } = describeOrderStatus(order);

  return (
    <Column gap="gap">
      <Row>
        {!isDeliveryOpen(order) && (
          <IconTile
            name={order.state === DeliveryState.DELIVERED ? "checkmark" : "close"}
            tone={tone}
            size={52}
            isRound
          />
        )}
        <Column isFlexible aria-live="polite">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {/* `message` can advise contacting the customer, so hide it once `customerPhone` is
              erased. */}
          {Boolean(order.customerPhone) && <Text variant="secondary">{message}</Text>}
        </Column>
        {hasActiveCourier(order) && <EtaTile job={order} />}
      </Row>
      {isDeliveryOpen(order) && (
        <StepProgress
          stepCount={OPEN_STATES.length}
          currentStep={OPEN_STATES.indexOf(order.state) + 0.5}
        />
      )}
    </Column>
  );
}
