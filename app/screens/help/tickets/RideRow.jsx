import { useTranslation } from "react-i18next";
import ListRow from "../../../components/lists/ListRow";
import { useServerNow } from "../../../hooks/useServerNow";
import { formatDayAndTime } from "../../../utils/dates";
import { getLocalizedText } from "../../../utils/format";

/** @import { RideSummary, TicketRide } from "../../../api/generated/types" */

/** @param {{ ride: RideSummary | TicketRide }} props */
export default function RideRow({ ride, ...rowProps }) {
  const { t } = useTranslation("help");
  const nowMs = useServerNow();
  return (
    <ListRow
      icon="navigate"
      title={t("rideTo", { destination: getLocalizedText(ride.destinationName) })}
      subtitle={formatDayAndTime(ride.createdAt, nowMs)}
      {...rowProps}
    />
  );
}
