import { useSelector } from "react-redux";
import { useGetCurrentApplicationQuery } from "../../api/generated/endpoints";
import { ApplicationState, Role } from "../../api/generated/enums";
import QueryContent from "../../components/status/QueryContent";
import { selectApplication } from "../../store/application/applicationSlice";
import { selectHasRole } from "../../store/core/sessionSlice";
import ApplicationLayout from "./views/ApplicationLayout";
import ApprovedView, { MissingRoleView } from "./views/ApprovedView";
import CorrectionsView from "./views/CorrectionsView";
import DraftView from "./views/DraftView";
import IntroductionView from "./views/IntroductionView";
import RejectedView from "./views/RejectedView";
import SubmittedView from "./views/SubmittedView";
import UpdateDraftView from "./views/UpdateDraftView";

const VIEWS_BY_STATE = {
  [ApplicationState.DRAFT]: DraftView,
  [ApplicationState.SUBMITTED]: SubmittedView,
  [ApplicationState.NEEDS_CHANGES]: CorrectionsView,
  [ApplicationState.APPROVED]: ApprovedView,
  [ApplicationState.REJECTED]: RejectedView,
};
const UPDATE_VIEWS_BY_STATE = { ...VIEWS_BY_STATE, [ApplicationState.DRAFT]: UpdateDraftView };

export default function ApplicationScreen() {
  const applicationQuery = useGetCurrentApplicationQuery();
  const application = useSelector(selectApplication);
  const isDriver = useSelector((state) => selectHasRole(state, Role.DRIVER));

  if (application === undefined) {
    return (
      <ApplicationLayout>
        <QueryContent query={applicationQuery}>{() => null}</QueryContent>
      </ApplicationLayout>
    );
  }
  if (application === null) return <IntroductionView />;
  if (application.updateKind && !isDriver) return <MissingRoleView />;

  const viewsByState = application.updateKind ? UPDATE_VIEWS_BY_STATE : VIEWS_BY_STATE;
  const StateView = viewsByState[application.state];
  return <StateView key={application.reviewedAt ?? application.id} application={application} />;
}
