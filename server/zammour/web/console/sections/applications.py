from uuid import UUID

from flask import Blueprint, Response, abort, flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext, lazy_gettext
from flask_wtf import FlaskForm
from wtforms import BooleanField, Field, Form, FormField, ValidationError

from zammour.applications import review
from zammour.applications.models import APPLICATION_ITEMS, ApplicationState, DriverApplication
from zammour.applications.schemas import calculate_age
from zammour.applications.service import get_photo_path
from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.photos.service import send_photo
from zammour.web.console.access import require_reviewer
from zammour.web.console.errors import report_refusal
from zammour.web.console.fields import MultilineTextField
from zammour.web.console.pages import get_request_cursor, render_page, select_item

MAX_NOTE_LENGTH = 300

blueprint = Blueprint("applications", __name__, url_prefix="/applications")


class ItemFlagForm(Form):
    is_flagged = BooleanField(lazy_gettext("Flag"))
    note = MultilineTextField(
        lazy_gettext("What should the applicant change?"), MAX_NOTE_LENGTH, is_required=False
    )

    def validate_note(self, field: Field) -> None:
        if self.is_flagged.data and not field.data:
            raise ValidationError(gettext("Tell the applicant what to change."))


class FlagsForm(FlaskForm):
    """Has one ItemFlagForm for each of APPLICATION_ITEMS."""

    def get_notes_by_item(self) -> dict[str, str]:
        return {
            item: self[item].note.data for item in APPLICATION_ITEMS if self[item].is_flagged.data
        }


for application_item in APPLICATION_ITEMS:
    setattr(FlagsForm, application_item, FormField(ItemFlagForm))


class RejectionForm(FlaskForm):
    note = MultilineTextField(lazy_gettext("Reason"), MAX_NOTE_LENGTH)


@blueprint.get("")
@blueprint.get("/<uuid:application_id>")
@require_reviewer
def show_applications(application_id: UUID | None = None) -> ResponseReturnValue:
    return _render_applications(application_id, FlagsForm(), RejectionForm())


@blueprint.get("/<uuid:application_id>/photos/<kind>")
@require_reviewer
def show_photo(application_id: UUID, kind: str) -> Response:
    return send_photo(get_photo_path(application_id, g.reviewer, kind))


@blueprint.post("/<uuid:application_id>/approve")
@require_reviewer
def approve_application(application_id: UUID) -> ResponseReturnValue:
    with report_refusal():
        application = review.approve_application(application_id, g.reviewer, _get_shown_version())
        flash(gettext("%(name)s is now a driver.", name=application.full_name))
        return _finish_decision(AuditAction.APPLICATION_APPROVED, application)
    return show_applications(application_id)


@blueprint.post("/<uuid:application_id>/flag")
@require_reviewer
def flag_application(application_id: UUID) -> ResponseReturnValue:
    form = FlagsForm()
    if form.validate():
        with report_refusal():
            application = review.flag_application(
                application_id, g.reviewer, _get_shown_version(), form.get_notes_by_item()
            )
            flash(gettext("We asked %(name)s for the changes.", name=application.full_name))
            return _finish_decision(AuditAction.APPLICATION_FLAGGED, application)
    return _render_applications(application_id, form, RejectionForm())


@blueprint.post("/<uuid:application_id>/reject")
@require_reviewer
def reject_application(application_id: UUID) -> ResponseReturnValue:
    form = RejectionForm()
    if form.validate():
        with report_refusal():
            application = review.reject_application(
                application_id, g.reviewer, _get_shown_version(), form.note.data
            )
            flash(gettext("The application of %(name)s is rejected.", name=application.full_name))
            return _finish_decision(AuditAction.APPLICATION_REJECTED, application)
    return _render_applications(application_id, FlagsForm(), form)


def _get_shown_version() -> int:
    """No application has version 0, so a request without a valid version is refused as stale."""
    return request.form.get("version", default=0, type=int)


def _finish_decision(action: AuditAction, application: DriverApplication) -> ResponseReturnValue:
    flagged_items = [flag["field"] for flag in application.flags]
    record_audit_entry(
        g.reviewer, action, application, application.user, flagged_items=flagged_items
    )
    return redirect(url_for(".show_applications"))


def _render_applications(
    application_id: UUID | None, flags_form: FlagsForm, rejection_form: RejectionForm
) -> ResponseReturnValue:
    state = request.args.get("state", ApplicationState.SUBMITTED, type=ApplicationState)
    page = review.list_applications(state, get_request_cursor())
    application = select_item(DriverApplication, application_id, page)
    if application and application.state == ApplicationState.DRAFT:
        abort(404)
    return render_page(
        "applications.html",
        state=state,
        page=page,
        application=application,
        calculate_age=calculate_age,
        flags_form=flags_form,
        rejection_form=rejection_form,
    )
