import ListRow from "../../../components/lists/ListRow";
import { useServerNow } from "../../../hooks/useServerNow";
import { formatDayAndTime } from "../../../utils/dates";
import { describeTicketJob, getJobPresentation } from "../../../utils/jobs";

/** @import { TicketJob } from "../../../api/generated/types" */

/** @param {{ job: TicketJob, details?: string }} props `details` is a line below the date. */
export default function JobRow({ job, details, ...rowProps }) {
  const date = formatDayAndTime(job.createdAt, useServerNow());
  return (
    <ListRow
      icon={getJobPresentation(job).icon}
      title={describeTicketJob(job)}
      subtitle={details ? `${date}\n${details}` : date}
      {...rowProps}
    />
  );
}
