import { useSelector } from "react-redux";
import { useGetCurrentApplicationQuery } from "../../api/generated/endpoints";
import { ApplicationState } from "../../api/generated/enums";
import QueryContent from "../../components/status/QueryContent";
import { selectApplication } from "../../store/application/applicationSlice";
import ApplicationLayout from "./views/ApplicationLayout";
import ApprovedView from "./views/ApprovedView";
import CorrectionsView from "./views/CorrectionsView";
import DraftView from "./views/DraftView";
import IntroductionView from "./views/IntroductionView";
import RejectedView from "./views/RejectedView";
import SubmittedView from "./views/SubmittedView";

const VIEWS_BY_STATE = {
  [ApplicationState.DRAFT]: DraftView,
  [ApplicationState.SUBMITTED]: SubmittedView,
  [ApplicationState.NEEDS_CHANGES]: CorrectionsView,
  [ApplicationState.APPROVED]: ApprovedView,
  [ApplicationState.REJECTED]: RejectedView,
};

export default function ApplicationScreen() {
  const applicationQuery = useGetCurrentApplicationQuery();
  const application = useSelector(selectApplication);

  if (application === undefined) {
    return (
      <ApplicationLayout>
        <QueryContent query={applicationQuery}>{() => null}</QueryContent>
      </ApplicationLayout>
    );
  }
  if (application === null) return <IntroductionView />;

  const StateView = VIEWS_BY_STATE[application.state];
  return <StateView key={application.reviewedAt ?? application.id} application={application} />;
}
