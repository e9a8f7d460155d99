from typing import Any
from uuid import UUID

from flask import Blueprint, Response, flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext, lazy_gettext
from flask_wtf import FlaskForm
from sqlalchemy import select
from sqlalchemy.orm import joinedload
from wtforms import BooleanField, DateField, Field, IntegerField, ValidationError
from wtforms.validators import DataRequired
from wtforms.widgets import HiddenInput

from zammour.applications import queries, review
from zammour.applications.models import (
    APPLICATION_ITEMS,
    ApplicationField,
    ApplicationState,
    DriverApplication,
    PhotoKind,
)
from zammour.applications.schemas import calculate_age
from zammour.applications.service import get_photo_path
from zammour.audit.models import AuditAction
from zammour.audit.service import describe_changes, record_audit_entry
from zammour.core.http.pagination import Page, fetch_page
from zammour.core.runtime.clock import get_local_date
from zammour.core.storage.database import db
from zammour.core.storage.transactions import get_row
from zammour.drivers.models import DriverProfile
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
AUDITED_COLUMN_NAMES = ("licence_number", "licence_expires_on", "plate", "vehicle_colour")

blueprint = Blueprint("applications", __name__, url_prefix="/applications")


class VersionForm(FlaskForm):
    """Part of every decision: the version of the application that the page showed."""

    version = IntegerField(widget=HiddenInput())


class FlagForm(FlaskForm):
    """The flag on one of APPLICATION_ITEMS, which is the form's prefix."""

    class Meta:
        csrf = False  # All flags are in one HTML form, whose token the blueprint checks.

    is_flagged = BooleanField(lazy_gettext("Flag"))
    note = MultilineTextField(
        lazy_gettext("What should the applicant change?"), MAX_NOTE_LENGTH, is_required=False
    )

    def validate_note(self, field: Field) -> None:
        if not field.data:
            raise ValidationError(gettext("Tell the applicant what to change."))


class RejectionForm(FlaskForm):
    note = MultilineTextField(lazy_gettext("Reason"), MAX_NOTE_LENGTH)


class LicenceExpiryForm(FlaskForm):
    licence_expires_on = DateField(
        lazy_gettext("Licence expiry date"),
        [DataRequired(lazy_gettext("Enter the expiry date that is on the licence."))],
    )


class LicenceApprovalForm(LicenceExpiryForm):
    def validate_licence_expires_on(self, field: Field) -> None:
        if field.data < get_local_date():
            raise ValidationError(gettext("This licence has expired. Flag or reject it instead."))


@blueprint.get("")
@blueprint.get("/<uuid:application_id>")
@require_reviewer
def show_applications(application_id: UUID | None = None) -> ResponseReturnValue:
    return _render_applications(application_id)


@blueprint.get("/<uuid:application_id>/photos/<kind>")
@require_reviewer
def show_photo(application_id: UUID, kind: str) -> Response:
    return send_photo(get_photo_path(application_id, g.reviewer, kind))


@blueprint.post("/<uuid:application_id>/approve")
@require_reviewer
def approve_application(application_id: UUID) -> ResponseReturnValue:
    application = _get_application(application_id)
    form = LicenceApprovalForm()
    if not application.licence_number or form.validate():
        with report_api_error():
            previous_values = _read_driver_values(application)
            review.approve_application(
                application_id, g.reviewer, _get_shown_version(), form.licence_expires_on.data
            )
            _audit_driver_changes(AuditAction.APPLICATION_APPROVED, application, previous_values)
            if application.update_kind:
                flash(
                    gettext("The documents of %(name)s are approved.", name=application.full_name)
                )
            else:
                flash(gettext("%(name)s is now a driver.", name=application.full_name))
            return redirect(url_for(".show_applications", cursor=None))
    return _render_applications(application_id, expiry_form=form)


@blueprint.post("/<uuid:application_id>/licence-expiry")
@require_reviewer
def record_licence_expiry(application_id: UUID) -> ResponseReturnValue:
    application = _get_application(application_id)
    form = LicenceExpiryForm()
    if form.validate():
        with report_api_error():
            previous_values = _read_driver_values(application)
            review.record_licence_expiry(
                application.user_id, g.reviewer, form.licence_expires_on.data
            )
            if _read_driver_values(application) != previous_values:
                _audit_driver_changes(
                    AuditAction.LICENCE_EXPIRY_RECORDED, application, previous_values
                )
            flash(gettext("The expiry date is saved."))
            return redirect(url_for(".show_applications", application_id=application_id))
    return _render_applications(application_id, expiry_form=form)


@blueprint.post("/<uuid:application_id>/reactivate")
@require_reviewer
def reactivate_driver(application_id: UUID) -> ResponseReturnValue:
    application = _get_application(application_id)
    with report_api_error():
        review.reactivate_driver(application.user_id, g.reviewer)
        record_audit_entry(
            g.reviewer, AuditAction.DRIVER_REACTIVATED, application, application.user
        )
        flash(gettext("%(name)s can go online again.", name=application.full_name))
        return redirect(url_for(".show_applications", application_id=application_id))
    return _render_applications(application_id)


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
    return _render_applications(application_id, flag_forms=flag_forms)


@blueprint.post("/<uuid:application_id>/reject")
@require_reviewer
def reject_application(application_id: UUID) -> ResponseReturnValue:
    form = RejectionForm()
    if form.validate():
        with report_api_error():
            previous_state = _get_application(application_id).state
            application = review.reject_application(
                application_id, g.reviewer, _get_shown_version(), form.note.data
            )
            flash(gettext("The application of %(name)s is rejected.", name=application.full_name))
            changes = {"application_state": [previous_state, application.state]}
            return _finish_decision(AuditAction.APPLICATION_REJECTED, application, changes=changes)
    return _render_applications(application_id, rejection_form=form)


def _build_flag_forms() -> dict[str, FlagForm]:
    return {item: FlagForm(prefix=item) for item in APPLICATION_ITEMS}


def _get_shown_version() -> int:
    """Return 0 for a missing or malformed version. No application has it, so it is stale."""
    return VersionForm().version.data or 0


def _finish_decision(
    action: AuditAction, application: DriverApplication, **details: Any
) -> ResponseReturnValue:
    flagged_items = [flag["field"] for flag in application.flags]
    record_audit_entry(
        g.reviewer, action, application, application.user, flagged_items=flagged_items, **details
    )
    return redirect(url_for(".show_applications", cursor=None))


def _read_driver_values(application: DriverApplication) -> dict[str, str | None]:
    """Return the audited columns of the applicant's profile as text, or as None without a value."""
    profile = db.session.get(DriverProfile, application.user_id)
    values = {name: getattr(profile, name, None) for name in AUDITED_COLUMN_NAMES}
    return {name: str(value) if value else None for name, value in values.items()}


def _audit_driver_changes(
    action: AuditAction, application: DriverApplication, previous_values: dict[str, str | None]
) -> None:
    changes = describe_changes(previous_values, _read_driver_values(application))
    record_audit_entry(g.reviewer, action, application, application.user, changes=changes)


def _render_applications(
    application_id: UUID | None, **submitted_forms: Any
) -> ResponseReturnValue:
    application = _get_application(application_id) if application_id else None
    default_state = application.state if application else ApplicationState.SUBMITTED
    state = request.args.get("state", default_state, type=ApplicationState)
    page = _list_applications(state)
    application = application or get_first_item(page)
    empty_forms = {
        "version_form": VersionForm(),
        "flag_forms": _build_flag_forms(),
        "rejection_form": RejectionForm(),
        "expiry_form": LicenceExpiryForm(),
    }
    return render_section(
        "applications",
        page,
        state=state,
        application=application,
        calculate_age=calculate_age,
        **(empty_forms | submitted_forms),
        **(_load_related_records(application) if application else {}),
    )


def _load_related_records(application: DriverApplication) -> dict[str, Any]:
    is_from_driver = application.update_kind or application.state == ApplicationState.APPROVED
    return {
        "driver": db.session.get(DriverProfile, application.user_id) if is_from_driver else None,
        "identity_application": application.update_kind
        and queries.find_approved_application(application.user_id, PhotoKind.ID_FRONT),
        "earlier_rejections": queries.list_earlier_rejections(application),
        "duplicate_accounts": {
            field: queries.list_duplicate_accounts(application, field)
            for field in (ApplicationField.LICENCE_NUMBER, ApplicationField.PLATE)
        },
    }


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
        statement.options(joinedload(DriverApplication.user)),
        get_request_cursor(),
        oldest_first=state == ApplicationState.SUBMITTED,
        time_column=DriverApplication.submitted_at,
    )
