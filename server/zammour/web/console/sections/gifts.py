from typing import Any
from uuid import UUID

from flask import Blueprint, flash, g, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext, lazy_gettext
from flask_wtf import FlaskForm
from flask_wtf.file import FileField
from sqlalchemy import select
from wtforms import (
    BooleanField,
    Field,
    HiddenField,
    IntegerField,
    RadioField,
    SelectChoice,
    SelectMultipleField,
    ValidationError,
)
from wtforms.validators import NumberRange
from wtforms.widgets import CheckboxInput, HiddenInput

from zammour.audit.models import AuditAction
from zammour.audit.service import describe_changes, describe_creation, record_audit_entry
from zammour.core.http.pagination import Page, fetch_page
from zammour.core.locales import LocalizedText
from zammour.core.storage.database import db
from zammour.core.storage.transactions import get_row, lock_row
from zammour.gifts import catalogue
from zammour.gifts.models import Gift, GiftIcon
from zammour.stores.models import Store
from zammour.web.console.access import require_reviewer
from zammour.web.console.edit_conflicts import calculate_checksum, require_shown_checksum
from zammour.web.console.errors import report_api_error
from zammour.web.console.field_labels import FIELDS
from zammour.web.console.fields import TextField, WholeNumberField
from zammour.web.console.labels import GIFT_ICONS
from zammour.web.console.pages import get_first_item, get_request_cursor, render_section

# Unlike the app, a browser uploads the picture uncompressed.
MAX_PICTURE_BYTES = 10 * 1024 * 1024
MAX_NAME_LENGTH = 80
MAX_QUANTITY = 1_000_000

blueprint = Blueprint("gifts", __name__, url_prefix="/gifts")


class GiftForm(FlaskForm):
    name_en = TextField(FIELDS["name_en"], MAX_NAME_LENGTH)
    name_ar = TextField(FIELDS["name_ar"], MAX_NAME_LENGTH)
    cost_points = WholeNumberField(FIELDS["cost_points"], 1, MAX_QUANTITY)
    stock = WholeNumberField(FIELDS["stock"], 0, MAX_QUANTITY)
    # The number of reserved and collected items when the form was opened. Saving sets the gift's
    # total to `stock` plus this count, so later reservations are still deducted from `stock`.
    claimed_count = IntegerField(
        validators=[NumberRange(0, MAX_QUANTITY)], default=0, widget=HiddenInput()
    )
    checksum = HiddenField()
    picture = FileField(FIELDS["picture"], render_kw={"data-max-bytes": MAX_PICTURE_BYTES})
    removes_picture = BooleanField(lazy_gettext("Remove the picture"))
    icon = RadioField(
        FIELDS["icon"],
        choices=[SelectChoice(icon, label) for icon, label in GIFT_ICONS.items()],
        coerce=GiftIcon,
        default=GiftIcon.GIFT,
    )
    store_ids = SelectMultipleField(
        FIELDS["store_ids"],
        option_widget=CheckboxInput(),
        invalid_choice_message=lazy_gettext(
            "A store that you chose has stopped gift pickup. Check the list."
        ),
    )
    is_listed = BooleanField(FIELDS["is_listed"], default=True)

    def __init__(self, **options: Any) -> None:
        super().__init__(**options)
        statement = select(Store).where(Store.accepts_reservations)
        stores = db.session.scalars(statement.order_by(Store.name))
        self.store_ids.choices = [SelectChoice(str(store.id), store.name) for store in stores]

    def validate_store_ids(self, field: Field) -> None:
        if self.is_listed.data and not field.data:
            raise ValidationError(gettext("Choose at least one pickup store."))

    def build_gift_arguments(self) -> dict[str, Any]:
        return {
            "name": LocalizedText(en=self.name_en.data, ar=self.name_ar.data),
            "icon": self.icon.data,
            "cost_points": self.cost_points.data,
            "store_ids": [UUID(store_id) for store_id in self.store_ids.data],
            "picture": self.picture.data,
            "is_listed": self.is_listed.data,
        }


@blueprint.get("")
@blueprint.get("/<uuid:gift_id>")
@require_reviewer
def show_gifts(gift_id: UUID | None = None) -> ResponseReturnValue:
    page = _list_gifts()
    gift = get_row(Gift, Gift.id == gift_id) if gift_id else get_first_item(page)
    if gift is None:
        return _render_gifts(page, None, None)
    form = GiftForm(data=_get_form_values(gift), claimed_count=catalogue.count_claimed_items(gift))
    return _render_gifts(page, gift, form)


@blueprint.route("/new", methods=["GET", "POST"])
@require_reviewer
def create_gift() -> ResponseReturnValue:
    form = GiftForm()
    if form.validate_on_submit():
        with report_api_error(form.picture):
            gift = catalogue.create_gift(stock=form.stock.data, **form.build_gift_arguments())
            changes = describe_creation(_get_audited_values(gift))
            record_audit_entry(
                g.reviewer, AuditAction.GIFT_CREATED, gift, name=gift.name, changes=changes
            )
            flash(gettext("Gift added."))
            return redirect(url_for(".show_gifts", gift_id=gift.id))
    return _render_gifts(_list_gifts(), None, form)


@blueprint.post("/<uuid:gift_id>")
@require_reviewer
def update_gift(gift_id: UUID) -> ResponseReturnValue:
    gift = lock_row(Gift, Gift.id == gift_id)
    form = GiftForm()
    with report_api_error(form.picture, insufficient_stock=form.stock, stale_form=None):
        require_shown_checksum(_calculate_gift_checksum(gift))
        if form.validate():
            _save_gift(gift, form)
            flash(gettext("Changes saved."))
            return redirect(url_for(".show_gifts", gift_id=gift.id))
    return _render_gifts(_list_gifts(), gift, form)


def _save_gift(gift: Gift, form: GiftForm) -> None:
    previous_values = _get_audited_values(gift)
    if form.removes_picture.data:
        catalogue.remove_picture(gift)
    total_count = form.stock.data + form.claimed_count.data
    catalogue.update_gift(gift.id, total_count=total_count, **form.build_gift_arguments())
    if changes := describe_changes(previous_values, _get_audited_values(gift)):
        record_audit_entry(
            g.reviewer, AuditAction.GIFT_UPDATED, gift, name=gift.name, changes=changes
        )


def _render_gifts(
    page: Page[Gift], gift: Gift | None, form: GiftForm | None
) -> ResponseReturnValue:
    checksum = _calculate_gift_checksum(gift) if gift else None
    return render_section("gifts", page, gift=gift, form=form, checksum=checksum)


def _list_gifts() -> Page[Gift]:
    return fetch_page(select(Gift), get_request_cursor())


def _calculate_gift_checksum(gift: Gift) -> str:
    """Hash the total in place of `stock`, so that a reservation is not an edit conflict."""
    total_count = gift.stock + catalogue.count_claimed_items(gift)
    return calculate_checksum(_get_form_values(gift) | {"stock": total_count})


def _get_form_values(gift: Gift) -> dict[str, Any]:
    return {
        "name_en": gift.name["en"],
        "name_ar": gift.name["ar"],
        "cost_points": gift.cost_points,
        "stock": gift.stock,
        "picture": gift.picture_path,
        "icon": gift.icon,
        "store_ids": sorted(str(store.id) for store in gift.pickup_stores),
        "is_listed": gift.is_listed,
    }


def _get_audited_values(gift: Gift) -> dict[str, Any]:
    return _get_form_values(gift) | {"store_ids": [store.name for store in gift.pickup_stores]}
