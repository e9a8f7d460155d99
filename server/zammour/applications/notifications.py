from flask_babel import gettext

from zammour.applications.models import ApplicationState, DriverApplication
from zammour.applications.schemas import ApplicationSchema
from zammour.core.realtime.events import publish_event
from zammour.core.runtime.adapters import PushPayload
from zammour.push.service import enqueue_push

application_schema = ApplicationSchema()


def publish_application(application: DriverApplication) -> None:
    publish_event(application.user_id, "application:update", application_schema, application)


def notify_applicant(application: DriverApplication) -> None:
    publish_application(application)
    enqueue_push(application.user_id, lambda: _build_push_payload(application))


def _build_push_payload(application: DriverApplication) -> PushPayload:
    bodies_by_state = {
        ApplicationState.APPROVED: gettext("You are approved. Go online to receive requests."),
        ApplicationState.NEEDS_CHANGES: gettext("Some items need a change. See what to fix."),
        ApplicationState.REJECTED: gettext("We could not accept it this time. See the reason."),
    }
    return PushPayload(
        title=gettext("Your driver application"),
        body=bodies_by_state[application.state],
        data={"type": "application", "applicationId": str(application.id)},
    )
