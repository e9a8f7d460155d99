import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useListTicketJobsQuery } from "../../../api/generated/endpoints";
import { DeliveryState, RideState, Role } from "../../../api/generated/enums";
import { SignpostIllustration } from "../../../components/art/supportIllustrations";
import Button from "../../../components/buttons/Button";
import IconButton from "../../../components/buttons/IconButton";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/lists/ListRow";
import RowList from "../../../components/lists/RowList";
import ModalSheet from "../../../components/overlays/ModalSheet";
import Badge from "../../../components/status/Badge";
import EmptyState from "../../../components/status/EmptyState";
import QueryContent from "../../../components/status/QueryContent";
import Skeleton from "../../../components/status/Skeleton";
import Icon from "../../../components/text/Icon";
import { selectHasRole } from "../../../store/core/sessionSlice";
import { formatFare } from "../../../utils/format";
import { getFirstName, isolateText, joinDetails } from "../../../utils/text";
import JobRow from "./JobRow";

const STATUS_TONES = { active: "brand", completed: "success", cancelled: "neutral" };

function getJobStatus({ state, endedAt }) {
  if (!endedAt) return "active";
  return [RideState.COMPLETED, DeliveryState.DELIVERED].includes(state) ? "completed" : "cancelled";
}

function JobOption({ job, onPress }) {
  const { t } = useTranslation("ride");
  const status = getJobStatus(job);
  const fare =
    status !== "cancelled" && job.fareLbp !== null && formatFare(job.fareLbp, job.lbpPerUsd);
  return (
    <JobRow
      job={job}
      icon={null}
      details={joinDetails(job.driverName && isolateText(getFirstName(job.driverName)), fare)}
      trailing={<Badge title={t(`history.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={onPress}
    />
  );
}

/** Offers the newest jobs. An older ride is attached from its own detail screen. */
function JobPickerSheet({ onSelect, onClose }) {
  const { t } = useTranslation("help");
  const jobsQuery = useListTicketJobsQuery();

  function renderJobs({ items: jobs }) {
    if (jobs.length === 0) {
      return (
        <EmptyState
          illustration={<SignpostIllustration />}
          title={t("jobPicker.emptyTitle")}
          message={t("jobPicker.emptyMessage")}
        >
          <Button
            title={t("common:actions.continue")}
            variant="secondary"
            isCompact
            onPress={onClose}
          />
        </EmptyState>
      );
    }
    return (
      <RowList>
        {jobs.map((job) => (
          <JobOption key={job.id} job={job} onPress={() => onSelect(job)} />
        ))}
      </RowList>
    );
  }

  return (
    <ModalSheet title={t("jobPicker.title")} onClose={onClose}>
      <QueryContent query={jobsQuery} skeleton={<Skeleton rowCount={2} />} isCompact>
        {renderJobs}
      </QueryContent>
    </ModalSheet>
  );
}

function selectCanHaveOrders(state) {
  return selectHasRole(state, Role.STORE) || selectHasRole(state, Role.DRIVER);
}

/** The ride or order that a ticket is about. With `isRequired`, it can only be replaced. */
export default function JobField({ job, isRequired, onChange }) {
  const { t } = useTranslation("help");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addLabel = t(useSelector(selectCanHaveOrders) ? "form.addJob" : "form.addRide");
  const openPicker = () => setIsPickerOpen(true);

  function selectJob(selectedJob) {
    setIsPickerOpen(false);
    onChange(selectedJob);
  }

  const jobButton = isRequired ? (
    <IconButton icon="swap-horizontal" label={t("form.changeJob")} onPress={openPicker} />
  ) : (
    <IconButton icon="close" label={t("form.removeJob")} onPress={() => onChange(null)} />
  );

  return (
    <>
      {job ? (
        <Card>
          <JobRow job={job} trailing={jobButton} />
        </Card>
      ) : (
        <Card label={addLabel} onPress={openPicker}>
          <ListRow
            icon="navigate"
            title={addLabel}
            subtitle={t("form.optional")}
            trailing={<Icon name="add" color="textSecondary" />}
          />
        </Card>
      )}
      {isPickerOpen && (
        <JobPickerSheet onSelect={selectJob} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
