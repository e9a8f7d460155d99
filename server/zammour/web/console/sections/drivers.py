from typing import Any
from uuid import UUID

import marshmallow
from flask import Blueprint, abort, flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from flask_wtf import FlaskForm
from sqlalchemy import func, select
from sqlalchemy.orm import defer, joinedload
from wtforms import Field, HiddenField, SelectChoice, SelectField, ValidationError

from zammour.applications.schemas import ApplicationFieldsSchema
from zammour.audit.models import AuditAction
from zammour.audit.service import describe_changes, record_audit_entry
from zammour.cash.balances import list_balances, sum_driver_debts
from zammour.core.auth.access import Role
from zammour.core.http.pagination import DEFAULT_PAGE_SIZE, Page, fetch_page
from zammour.core.storage.database import db
from zammour.drivers.models import DriverProfile, VehicleColour
from zammour.drivers.service import change_vehicle, lock_driver_profile
from zammour.rides.models import Ride
from zammour.web.console import driver_table, labels, search
from zammour.web.console.access import require_reviewer
from zammour.web.console.edit_conflicts import calculate_checksum, require_shown_checksum
from zammour.web.console.errors import report_api_error
from zammour.web.console.fields import TextField
from zammour.web.console.pages import (
    get_choice_parameter,
    get_request_cursor,
    render_item_page,
    render_section,
)
from zammour.web.console.search_plan import SearchPlan

MAX_PLATE_INPUT_LENGTH = 20
MAX_OFFSET = 1_000_000
PLATE_FIELD = ApplicationFieldsSchema().fields["plate"]

blueprint = Blueprint("drivers", __name__, url_prefix="/drivers")


class VehicleForm(FlaskForm):
    plate = TextField(labels.APPLICATION_ITEMS["plate"], MAX_PLATE_INPUT_LENGTH)
    vehicle_colour = SelectField(
        labels.APPLICATION_ITEMS["vehicleColour"],
        choices=[SelectChoice(colour, label) for colour, label in labels.VEHICLE_COLOURS.items()],
    )
    checksum = HiddenField()

    def validate_plate(self, field: Field) -> None:
        try:
            field.data = PLATE_FIELD.deserialize(field.data)
        except marshmallow.ValidationError as error:
            raise ValidationError(gettext("Enter the plate's letter and digits.")) from error


@blueprint.get("")
@require_reviewer
def show_drivers() -> ResponseReturnValue:
    tab = get_choice_parameter("state", labels.DRIVER_FILTERS, default="all")
    sort_key = get_choice_parameter("sort", labels.DRIVER_COLUMNS, default="last_seen")
    is_ascending = request.args.get("order") == "ascending"
    statement = (
        driver_table.select_driver_rows()
        .where(*driver_table.build_tab_conditions(tab))
        .order_by(*driver_table.build_sort_order(sort_key, is_ascending))
    )
    if words := search.get_search_words():
        has_licence = search.build_code_condition(DriverProfile.licence_number, words)
        has_plate = search.build_code_condition(DriverProfile.plate, words)
        has_user = SearchPlan(words).build_participant_condition(DriverProfile.user_id)
        statement = statement.where(has_plate | has_licence | has_user)

    # The sort keys change with every job, so this list's cursor is a plain offset.
    offset = request.args.get("cursor", 0, type=int)
    if not 0 <= offset <= MAX_OFFSET:
        abort(404)
    rows = db.session.execute(statement.offset(offset).limit(DEFAULT_PAGE_SIZE + 1)).all()
    next_cursor = str(offset + DEFAULT_PAGE_SIZE) if len(rows) > DEFAULT_PAGE_SIZE else None
    driver_ids = [row.DriverProfile.user_id for row in rows]
    return render_section(
        "drivers",
        Page(rows[:DEFAULT_PAGE_SIZE], next_cursor),
        search_form=search.SearchForm(),
        tab=tab,
        sort_key=sort_key,
        is_ascending=is_ascending,
        debts_by_driver=sum_driver_debts(driver_ids) if tab == "owing" else {},
    )


@blueprint.get("/<uuid:driver_id>")
@require_reviewer
def show_driver(driver_id: UUID) -> ResponseReturnValue:
    return _render_driver(driver_id)


@blueprint.post("/<uuid:driver_id>")
@require_reviewer
def update_vehicle(driver_id: UUID) -> ResponseReturnValue:
    form = VehicleForm()
    driver = lock_driver_profile(driver_id)
    previous_values = _get_form_values(driver)
    is_valid = form.validate() and not driver.user.deleted_at
    with report_api_error():
        require_shown_checksum(calculate_checksum(previous_values))
        if is_valid:
            change_vehicle(driver, form.plate.data, VehicleColour(form.vehicle_colour.data))
            if changes := describe_changes(previous_values, form.data):
                user = driver.user
                record_audit_entry(
                    g.reviewer, AuditAction.VEHICLE_UPDATED, user, user, changes=changes
                )
            flash(gettext("Changes saved."))
            return redirect(url_for(".show_driver", driver_id=driver_id))
    return _render_driver(driver_id, form)


def _get_form_values(driver: DriverProfile) -> dict[str, Any]:
    return {"plate": driver.plate, "vehicle_colour": driver.vehicle_colour}


def _render_driver(driver_id: UUID, form: VehicleForm | None = None) -> ResponseReturnValue:
    statement = driver_table.select_driver_rows().where(DriverProfile.user_id == driver_id)
    row = db.session.execute(statement).first()
    if row is None:
        return redirect(url_for("console.users.show_users", user_id=driver_id))
    driver = row.DriverProfile
    is_rated = (Ride.driver_id == driver_id) & Ride.rating.is_not(None)
    rated_rides = (
        select(Ride)
        .where(is_rated)
        .options(joinedload(Ride.rider))
        .options(defer(Ride.trip), defer(Ride.approach), defer(Ride.reroute))
    )
    rating_counts = select(Ride.rating, func.count()).where(is_rated).group_by(Ride.rating)
    balances = list_balances(driver.user).cash
    return render_item_page(
        "drivers",
        "driver.html",
        driver=driver,
        statistics=row,
        rating_page=fetch_page(rated_rides, get_request_cursor()),
        counts_by_rating=dict(db.session.execute(rating_counts).all()),
        debts=[balance for balance in balances if balance.viewer_role == Role.DRIVER],
        form=form or VehicleForm(formdata=None, data=_get_form_values(driver)),
        checksum=calculate_checksum(_get_form_values(driver)),
    )
