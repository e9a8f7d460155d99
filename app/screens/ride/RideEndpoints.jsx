import Column from "../../components/layout/Column";
import Text from "../../components/text/Text";
import EndpointRow from "../../components/trip/EndpointRow";
import { formatTime } from "../../utils/dates";
import { getLocalizedText } from "../../utils/format";

/** @import { RideSummary } from "../../api/generated/types" */
/** @import { Ride } from "../../utils/rides" */

function renderTime(time) {
  return time && <Text variant="secondary">{formatTime(time)}</Text>;
}

/**
 * The ride's two addresses, each with the time at which the trip started or ended there.
 * @param {{ ride: Ride | RideSummary, hasAreas?: boolean }} props
 */
export default function RideEndpoints({ ride, hasAreas = true }) {
  return (
    <Column gap="small">
      <EndpointRow
        kind="start"
        title={getLocalizedText(ride.pickupName)}
        subtitle={hasAreas && getLocalizedText(ride.pickupArea)}
        trailing={renderTime(ride.startedAt)}
      />
      <EndpointRow
        kind="end"
        title={getLocalizedText(ride.destinationName)}
        subtitle={hasAreas && getLocalizedText(ride.destinationArea)}
        trailing={renderTime(ride.droppedOffAt)}
      />
    </Column>
  );
}
