import { useTranslation } from "react-i18next";
import { JobType } from "../../../api/generated/enums";
import ListRow from "../../../components/lists/ListRow";
import { useServerNow } from "../../../hooks/useServerNow";
import { formatDayAndTime } from "../../../utils/dates";
import { getLocalizedText } from "../../../utils/format";

/** @import { TicketJob } from "../../../api/generated/types" */

/** @param {{ job: TicketJob, details?: string }} props `details` is a line below the date. */
export default function JobRow({ job, details, ...rowProps }) {
  const { t } = useTranslation("help");
  const date = formatDayAndTime(job.createdAt, useServerNow());
  const isRide = job.type === JobType.RIDE;
  return (
    <ListRow
      icon={isRide ? "navigate" : "cube"}
      title={
        isRide
          ? t("rideTo", { destination: getLocalizedText(job.destinationName) })
          : t("order", { number: job.orderNumber })
      }
      subtitle={details ? `${date}\n${details}` : date}
      {...rowProps}
    />
  );
}
