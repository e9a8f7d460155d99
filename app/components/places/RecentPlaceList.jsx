import { Role } from "../../api/generated/enums";
import { SIZES } from "../../constants/theme";
import { useRideHistory } from "../../hooks/useRideHistory";
import { useServerNow } from "../../hooks/useServerNow";
import { formatDay } from "../../utils/dates";
import { getLocalizedText } from "../../utils/format";
import Column from "../layout/Column";
import ListRow from "../lists/ListRow";
import QueryContent from "../status/QueryContent";
import Skeleton from "../status/Skeleton";
import Text from "../text/Text";
import ListHeading from "./ListHeading";
import { formatDistanceFrom, getPlaceName } from "./places";
import { listRecentPlaces } from "./recentPlaces";

/** Distances are measured from `origin`, and places at `otherEndpoint` are omitted. */
export default function RecentPlaceList({
  title,
  maxCount,
  origin,
  otherEndpoint,
  emptyState,
  isDisabled,
  onSelect,
}) {
  const nowMs = useServerNow();
  // QueryObserver keeps this list current.
  const rides = useRideHistory(Role.RIDER, { refetchOnMountOrArgChange: false });
  const places = rides.items && listRecentPlaces(rides.items, otherEndpoint).slice(0, maxCount);
  if (rides.items?.length === 0) return emptyState;

  function renderRow(place) {
    return (
      <ListRow
        key={`${place.lat},${place.lng}`}
        icon="time-outline"
        title={getPlaceName(place)}
        subtitle={getLocalizedText(place.areas) || formatDay(place.visitedAt, nowMs)}
        trailing={<Text variant="secondary">{formatDistanceFrom(origin, place)}</Text>}
        isDisabled={isDisabled}
        onPress={() => onSelect(place)}
      />
    );
  }

  return (
    <QueryContent
      query={rides}
      skeleton={<Skeleton rowCount={1} rowHeight={SIZES.touchTarget} />}
      isCompact
    >
      {() => (
        <Column gap="gap">
          {title && <ListHeading title={title} />}
          {places.map(renderRow)}
        </Column>
      )}
    </QueryContent>
  );
}
