from uuid import UUID

from flask import Blueprint, Response, flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext, lazy_gettext
from flask_wtf import FlaskForm
from sqlalchemy import select
from wtforms import BooleanField, Field, IntegerField, ValidationError
from wtforms.widgets import HiddenInput

from zammour.applications import review
from zammour.applications.models import APPLICATION_ITEMS, ApplicationState, DriverApplication
from zammour.applications.schemas import calculate_age
from zammour.applications.service import get_photo_path
from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.http.pagination import Page, fetch_page
from zammour.core.storage.transactions import get_row
from zammour.photos.service import send_photo
from zammour.web.console.access import require_reviewer
from zammour.web.console.errors import report_api_error
from zammour.web.console.fields import MultilineTextField
from zammour.web.console.pages import (
    get_first_item,
    get_request_cursor,
    render_section,
)

MAX_NOTE_LENGTH = 300

blueprint = Blueprint("applications", __name__, url_prefix="/applications")


class VersionForm(FlaskForm):
    """Part of every decision: the version of the application that the page showed."""

    version = IntegerField(widget=HiddenInput())


class FlagForm(FlaskForm):
    """The flag on one of APPLICATION_ITEMS, which is the form's prefix."""

    is_flagged = BooleanField(lazy_gettext("Flag"))
    note = MultilineTextField(
        lazy_gettext("What should the applicant change?"), MAX_NOTE_LENGTH, is_required=False
    )

    def validate_note(self, field: Field) -> None:
        if not field.data:
            raise ValidationError(gettext("Tell the applicant what to change."))


class RejectionForm(FlaskForm):
    note = MultilineTextField(lazy_gettext("Reason"), MAX_NOTE_LENGTH)


@blueprint.get("")
@blueprint.get("/<uuid:application_id>")
@require_reviewer
def show_applications(application_id: UUID | None = None) -> ResponseReturnValue:
    return _render_applications(application_id, _build_flag_forms(), RejectionForm())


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
    flag_forms = _build_flag_forms()
    checked_forms = {item: form for item, form in flag_forms.items() if form.is_flagged.data}
    invalid_forms = [form for form in checked_forms.values() if not form.validate()]
    if not invalid_forms:
        notes_by_item = {item: form.note.data for item, form in checked_forms.items()}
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
    return _render_applications(application_id, _build_flag_forms(), form)


def _build_flag_forms() -> dict[str, FlagForm]:
    return {item: FlagForm(prefix=item) for item in APPLICATION_ITEMS}


def _get_shown_version() -> int:
    """Return 0 for a missing or malformed version. No application has it, so it is stale."""
    return VersionForm().version.data or 0


def _finish_decision(action: AuditAction, application: DriverApplication) -> ResponseReturnValue:
    flagged_items = [flag["field"] for flag in application.flags]
    record_audit_entry(
        g.reviewer, action, application, application.user, flagged_items=flagged_items
    )
    return redirect(url_for(".show_applications", cursor=None))


def _render_applications(
    application_id: UUID | None, flag_forms: dict[str, FlagForm], rejection_form: RejectionForm
) -> ResponseReturnValue:
    application = _get_application(application_id) if application_id else None
    default_state = application.state if application else ApplicationState.SUBMITTED
    state = request.args.get("state", default_state, type=ApplicationState)
    page = _list_applications(state)
    return render_section(
        "applications",
        page,
        state=state,
        application=application or get_first_item(page),
        calculate_age=calculate_age,
        version_form=VersionForm(),
        flag_forms=flag_forms,
        rejection_form=rejection_form,
    )


def _get_application(application_id: UUID) -> DriverApplication:
    return get_row(
        DriverApplication,
        DriverApplication.id == application_id,
        DriverApplication.state != ApplicationState.DRAFT,
    )


def _list_applications(state: ApplicationState) -> Page[DriverApplication]:
    statement = select(DriverApplication).where(
        DriverApplication.state == state, DriverApplication.submitted_at.is_not(None)
    )
    return fetch_page(
        statement,
        get_request_cursor(),
        oldest_first=state == ApplicationState.SUBMITTED,
        time_column=DriverApplication.submitted_at,
    )
