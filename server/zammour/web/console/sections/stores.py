from typing import Any
from uuid import UUID

from flask import Blueprint, flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext, lazy_gettext
from flask_wtf import FlaskForm
from sqlalchemy import select
from sqlalchemy.orm import joinedload
from wtforms import BooleanField, Field, ValidationError

from zammour.accounts.models import User
from zammour.accounts.service import ensure_account
from zammour.audit.models import AuditAction
from zammour.audit.service import describe_changes, record_audit_entry
from zammour.core.pagination import Page, fetch_page
from zammour.core.transactions import get_row
from zammour.geo.coverage import is_covered
from zammour.stores import service
from zammour.stores.models import StaffMembership, Store
from zammour.web.console.access import require_reviewer
from zammour.web.console.fields import PhoneField, TextField
from zammour.web.console.labels import FIELDS
from zammour.web.console.pages import get_request_cursor, render_page, select_item
from zammour.web.console.pasted_coordinates import parse_coordinate

blueprint = Blueprint("stores", __name__, url_prefix="/stores")


class StoreForm(FlaskForm):
    name = TextField(FIELDS["name"], max_length=80)
    owner_phone = PhoneField(FIELDS["owner_phone"])
    location = TextField(FIELDS["location"], max_length=2000)
    is_gift_pickup = BooleanField(FIELDS["is_gift_pickup"])

    def validate_location(self, field: Field) -> None:
        coordinate = parse_coordinate(field.data)
        if coordinate is None:
            raise ValidationError(gettext("We found no coordinates here. Click the map instead."))
        if not is_covered(coordinate):
            raise ValidationError(gettext("This point is outside the service area."))
        field.data = f"{coordinate.lat}, {coordinate.lng}"


class StaffForm(FlaskForm):
    phone = PhoneField(lazy_gettext("Staff member's mobile number"))


@blueprint.get("")
@blueprint.get("/<uuid:store_id>")
@require_reviewer
def show_stores(store_id: UUID | None = None) -> ResponseReturnValue:
    page = _list_stores()
    return _render_stores(page, select_item(Store, store_id, page))


@blueprint.route("/new", methods=["GET", "POST"])
@require_reviewer
def create_store() -> ResponseReturnValue:
    form = StoreForm()
    if not form.validate_on_submit():
        return render_page("stores.html", page=_list_stores(), store=None, form=form)

    store = service.create_store(**_build_store_arguments(form))
    record_audit_entry(g.reviewer, AuditAction.STORE_CREATED, store, store.owner, name=store.name)
    return _redirect_to_store(store, gettext("Store added."))


@blueprint.post("/<uuid:store_id>")
@require_reviewer
def update_store(store_id: UUID) -> ResponseReturnValue:
    store = get_row(Store, Store.id == store_id)
    form = StoreForm()
    if not form.validate():
        return _render_stores(_list_stores(), store, form=form)

    changes = describe_changes(_get_form_values(store), form.data)
    service.update_store(store_id, **_build_store_arguments(form))
    record_audit_entry(
        g.reviewer, AuditAction.STORE_UPDATED, store, store.owner, name=store.name, changes=changes
    )
    return _redirect_to_store(store, gettext("Changes saved."))


@blueprint.post("/<uuid:store_id>/staff")
@require_reviewer
def add_staff(store_id: UUID) -> ResponseReturnValue:
    store = get_row(Store, Store.id == store_id)
    form = StaffForm()
    if not form.validate():
        return _render_stores(_list_stores(), store, staff_form=form)

    user = ensure_account(form.phone.data)
    service.add_counter_staff(store, user)
    record_audit_entry(g.reviewer, AuditAction.STAFF_ADDED, store, user, name=store.name)
    return _redirect_to_store(store, gettext("Staff member added."))


@blueprint.post("/<uuid:store_id>/staff/<uuid:user_id>/remove")
@require_reviewer
def remove_staff(store_id: UUID, user_id: UUID) -> ResponseReturnValue:
    membership = select(StaffMembership).filter_by(store_id=store_id, user_id=user_id)
    user = get_row(User, User.id == user_id, membership.exists())
    store = get_row(Store, Store.id == store_id)
    service.remove_counter_staff(user)
    record_audit_entry(g.reviewer, AuditAction.STAFF_REMOVED, store, user, name=store.name)
    return _redirect_to_store(store, gettext("Staff member removed."))


@blueprint.get("/coordinate")
@require_reviewer
def resolve_coordinate() -> dict[str, Any]:
    """Parse the location field's text, so that the map can move its pin before the form is sent."""
    coordinate = parse_coordinate(request.args.get("text", ""))
    return {"coordinate": coordinate._asdict() if coordinate and is_covered(coordinate) else None}


def _list_stores() -> Page[Store]:
    return fetch_page(select(Store).options(joinedload(Store.owner)), get_request_cursor())


def _get_form_values(store: Store) -> dict[str, Any]:
    return {
        "name": store.name,
        "owner_phone": store.owner.phone,
        "location": f"{store.lat}, {store.lng}",
        "is_gift_pickup": store.is_gift_pickup,
    }


def _build_store_arguments(form: StoreForm) -> dict[str, Any]:
    return {
        "owner": ensure_account(form.owner_phone.data),
        "name": form.name.data,
        "coordinate": parse_coordinate(form.location.data),
        "is_gift_pickup": form.is_gift_pickup.data,
    }


def _redirect_to_store(store: Store, message: str) -> ResponseReturnValue:
    flash(message)
    return redirect(url_for(".show_stores", store_id=store.id))


def _render_stores(
    page: Page[Store],
    store: Store | None,
    form: StoreForm | None = None,
    staff_form: StaffForm | None = None,
) -> ResponseReturnValue:
    if store is None:
        return render_page("stores.html", page=page, store=None, form=None)
    return render_page(
        "stores.html",
        page=page,
        store=store,
        staff=service.list_counter_staff(store),
        form=form or StoreForm(formdata=None, data=_get_form_values(store)),
        staff_form=staff_form or StaffForm(),
    )
