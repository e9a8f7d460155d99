import { useTranslation } from "react-i18next";
import Column from "../../../components/Column";
import ListRow from "../../../components/ListRow";
import QueryContent from "../../../components/QueryContent";
import Skeleton from "../../../components/Skeleton";
import { SIZES } from "../../../constants/theme";
import { useRideHistory } from "../../../hooks/useRideHistory";
import { useServerNow } from "../../../hooks/useServerNow";
import { formatDay } from "../../../utils/dates";
import { joinDetails } from "../../../utils/text";
import { formatDistanceFrom, getPlaceName, listRecentDestinations } from "./places";

export default function RecentDestinations({ maxCount, origin, isDisabled, onSelect }) {
  const { t } = useTranslation("places");
  const nowMs = useServerNow();
  // HistoryObserver keeps this list current.
  const rides = useRideHistory("rider", { refetchOnMountOrArgChange: false });

  if (rides.items?.length === 0) {
    return (
      <ListRow
        icon="time-outline"
        title={t("recent.emptyTitle")}
        subtitle={t("recent.emptyMessage")}
      />
    );
  }

  function renderRow(place) {
    return (
      <ListRow
        key={place.visitedAt}
        icon="time-outline"
        title={getPlaceName(place)}
        subtitle={joinDetails(formatDay(place.visitedAt, nowMs), formatDistanceFrom(origin, place))}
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
          {listRecentDestinations(rides.items).slice(0, maxCount).map(renderRow)}
        </Column>
      )}
    </QueryContent>
  );
}
