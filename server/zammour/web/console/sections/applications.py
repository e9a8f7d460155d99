from uuid import UUID

from flask import Blueprint, Response, abort, flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from wtforms import Field, ValidationError

from zammour.applications import review
from zammour.applications.models import APPLICATION_ITEMS, ApplicationState, DriverApplication
from zammour.applications.schemas import calculate_age
from zammour.applications.service import get_photo_path
from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.storage.database import db
from zammour.photos.service import send_photo
from zammour.web.console.access import require_reviewer
from zammour.web.console.errors import report_api_error
from zammour.web.console.fields import ConsoleForm, TextField
from zammour.web.console.pages import get_first_id, get_request_cursor, render_section
from zammour.web.console.queries import applications as queries
from zammour.web.messages import gettext, lazy_gettext

MAX_NOTE_LENGTH = 300

blueprint = Blueprint("applications", __name__, url_prefix="/applications")


class FlagForm(ConsoleForm):
    """The note on one flagged item. The form's prefix is the item."""

    note = TextField("", MAX_NOTE_LENGTH, is_required=False)

    def validate_note(self, field: Field) -> None:
        if not field.data:
            raise ValidationError(gettext("Tell the applicant what to change."))


class RejectionForm(ConsoleForm):
    note = TextField(lazy_gettext("Reason"), MAX_NOTE_LENGTH)


@blueprint.get("")
@blueprint.get("/<uuid:application_id>")
@require_reviewer
def show_applications(application_id: UUID | None = None) -> ResponseReturnValue:
    return _render_applications(application_id, {}, RejectionForm())


@blueprint.get("/<uuid:application_id>/photos/<kind>")
@require_reviewer
def show_photo(application_id: UUID, kind: str) -> Response:
    return send_photo(get_photo_path(application_id, g.reviewer, kind))


@blueprint.post("/<uuid:application_id>/approve")
@require_reviewer
def approve_application(application_id: UUID) -> ResponseReturnValue:
    with report_api_error():
        application = review.approve_application(application_id, g.reviewer, _get_shown_version())
        flash(gettext("%(name)s is now a driver.", name=application.full_name))
        return _finish_decision(AuditAction.APPLICATION_APPROVED, application)
    return show_applications(application_id)


@blueprint.post("/<uuid:application_id>/flag")
@require_reviewer
def flag_application(application_id: UUID) -> ResponseReturnValue:
    flagged_items = [item for item in APPLICATION_ITEMS if f"{item}-is_flagged" in request.form]
    flag_forms = {item: FlagForm(prefix=item) for item in flagged_items}
    invalid_forms = [form for form in flag_forms.values() if not form.validate()]
    if not invalid_forms:
        notes_by_item = {item: form.note.data for item, form in flag_forms.items()}
        with report_api_error():
            application = review.flag_application(
                application_id, g.reviewer, _get_shown_version(), notes_by_item
            )
            flash(gettext("We asked %(name)s for the changes.", name=application.full_name))
            return _finish_decision(AuditAction.APPLICATION_FLAGGED, application)
    return _render_applications(application_id, flag_forms, RejectionForm())


@blueprint.post("/<uuid:application_id>/reject")
@require_reviewer
def reject_application(application_id: UUID) -> ResponseReturnValue:
    form = RejectionForm()
    if form.validate():
        with report_api_error():
            application = review.reject_application(
                application_id, g.reviewer, _get_shown_version(), form.note.data
            )
            flash(gettext("The application of %(name)s is rejected.", name=application.full_name))
            return _finish_decision(AuditAction.APPLICATION_REJECTED, application)
    return _render_applications(application_id, {}, form)


def _get_shown_version() -> int:
    """No application has version 0, so a request without a valid version is refused as stale."""
    return request.form.get("version", default=0, type=int)


def _finish_decision(action: AuditAction, application: DriverApplication) -> ResponseReturnValue:
    flagged_items = [flag["field"] for flag in application.flags]
    record_audit_entry(
        g.reviewer, action, application, application.user, flagged_items=flagged_items
    )
    return redirect(url_for(".show_applications", cursor=None))


def _render_applications(
    application_id: UUID | None, flag_forms: dict[str, FlagForm], rejection_form: RejectionForm
) -> ResponseReturnValue:
    application = _load_application(application_id)
    default_state = application.state if application else ApplicationState.SUBMITTED
    state = request.args.get("state", default_state, type=ApplicationState)
    query = queries.QUEUE_QUERY if state == ApplicationState.SUBMITTED else queries.DECIDED_QUERY
    page = query.fetch_page(get_request_cursor(), state=state)
    return render_section(
        "applications",
        page,
        state=state,
        application=application or _load_application(get_first_id(page)),
        calculate_age=calculate_age,
        max_note_length=MAX_NOTE_LENGTH,
        flag_forms=flag_forms,
        rejection_form=rejection_form,
    )


def _load_application(application_id: UUID | None) -> DriverApplication | None:
    if application_id is None:
        return None
    return db.session.scalar(queries.ITEM_STATEMENT, {"id": application_id}) or abort(404)
