from flask_babel import gettext

from zammour.applications.models import ApplicationState, DriverApplication
from zammour.applications.schemas import ApplicationSchema
from zammour.core.realtime.events import SocketEvent, publish_event
from zammour.core.runtime.adapters import PushPayload
from zammour.drivers.models import DriverProfile
from zammour.push.service import enqueue_push

application_schema = ApplicationSchema()


def publish_application(application: DriverApplication) -> None:
    publish_event(
        application.user_id, SocketEvent.APPLICATION_UPDATE, application_schema, application
    )


def notify_applicant(application: DriverApplication) -> None:
    publish_application(application)
    enqueue_push(application.user_id, lambda: _build_push_payload(application))


def notify_licence_expiry(profile: DriverProfile) -> None:
    enqueue_push(profile.user_id, lambda: _build_licence_payload(profile))


def _build_licence_payload(profile: DriverProfile) -> PushPayload:
    if profile.has_expired_licence:
        title = gettext("Your driving licence has expired")
    else:
        expiry_date = f"{profile.licence_expires_on:%d/%m/%Y}"
        title = gettext("Your driving licence expires on %(date)s", date=expiry_date)
    body = gettext("Send the new one in the app to keep driving.")
    return PushPayload(title=title, body=body, data={"type": "licence"})


def _build_push_payload(application: DriverApplication) -> PushPayload:
    bodies_by_state = {
        ApplicationState.APPROVED: gettext("You are approved. Go online to receive requests."),
        ApplicationState.NEEDS_CHANGES: gettext("Some items need a change. See what to fix."),
        ApplicationState.REJECTED: gettext("We could not accept it this time. See the reason."),
    }
    is_update = application.update_kind is not None
    return PushPayload(
        title=gettext("Your documents") if is_update else gettext("Your driver application"),
        body=bodies_by_state[application.state],
        data={"type": "application", "applicationId": str(application.id)},
    )
