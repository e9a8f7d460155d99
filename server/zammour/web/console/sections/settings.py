import re
from dataclasses import asdict, fields
from typing import Any

from flask import Blueprint, flash, g, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext, lazy_gettext
from flask_wtf import FlaskForm
from wtforms import BooleanField, Field, HiddenField, ValidationError

from zammour.accounts.phone_numbers import normalize_phone
from zammour.audit.models import AuditAction
from zammour.audit.service import describe_changes, record_audit_entry
from zammour.business_settings.service import (
    BusinessSettings,
    get_business_settings,
    lock_business_settings,
    save_business_settings,
)
from zammour.core.errors import InvalidInputError
from zammour.pricing.fares import Tariff, calculate_fare, get_current_tariff
from zammour.web.console.access import require_reviewer
from zammour.web.console.edit_conflicts import calculate_checksum, require_shown_checksum
from zammour.web.console.errors import MESSAGES_BY_CODE, report_api_error
from zammour.web.console.field_labels import FIELDS
from zammour.web.console.fields import (
    REQUIRED_MESSAGE,
    MultilineTextField,
    PublicPhoneField,
    WholeNumberField,
)
from zammour.web.console.pages import render_section
from zammour.web.formatting import format_phone

MAX_AMOUNT_LBP = 5_000_000
MAX_MESSAGE_LENGTH = 200
MAX_PHONE_LIST_LENGTH = 200
PHONE_SEPARATOR = re.compile(r"[\n,;،؛]")
SAMPLE_DISTANCES_METERS = (1_000, 2_000, 3_500, 5_000, 10_000)

blueprint = Blueprint("settings", __name__, url_prefix="/settings")


class SettingsForm(FlaskForm):
    """Edits the fields of BusinessSettings that `setting_names` lists."""

    setting_names: tuple[str, ...]
    checksum = HiddenField()

    @classmethod
    def select_values(cls, settings: BusinessSettings) -> dict[str, Any]:
        return {name: getattr(settings, name) for name in cls.setting_names}

    def get_values(self) -> dict[str, Any]:
        return {name: self[name].data for name in self.setting_names}


class TariffForm(SettingsForm):
    setting_names = tuple(field.name for field in fields(Tariff))

    base_fare_lbp = WholeNumberField(FIELDS["base_fare_lbp"], 0, MAX_AMOUNT_LBP)
    fare_per_km_lbp = WholeNumberField(FIELDS["fare_per_km_lbp"], 0, MAX_AMOUNT_LBP)
    minimum_fare_lbp = WholeNumberField(FIELDS["minimum_fare_lbp"], 0, MAX_AMOUNT_LBP)
    fare_cap_percent = WholeNumberField(FIELDS["fare_cap_percent"], 100, 300)
    fare_rounding_lbp = WholeNumberField(FIELDS["fare_rounding_lbp"], 1, 100_000)
    distance_rounding_meters = WholeNumberField(FIELDS["distance_rounding_meters"], 1, 1_000)


class RateForm(SettingsForm):
    setting_names = ("lbp_per_usd",)

    lbp_per_usd = WholeNumberField(FIELDS["lbp_per_usd"], 1_000, MAX_AMOUNT_LBP, is_required=False)


class PhonesForm(SettingsForm):
    setting_names = ("support_phone", "on_call_phones")

    support_phone = PublicPhoneField(FIELDS["support_phone"])
    on_call_phones = MultilineTextField(
        FIELDS["on_call_phones"], MAX_PHONE_LIST_LENGTH, is_required=False
    )

    def validate_on_call_phones(self, field: Field) -> None:
        _parse_phone_list(field.data)

    def get_values(self) -> dict[str, Any]:
        return {
            "support_phone": self.support_phone.data,
            "on_call_phones": _parse_phone_list(self.on_call_phones.data),
        }


class PauseForm(SettingsForm):
    setting_names = ("pause_message",)

    is_paused = BooleanField(lazy_gettext("Pause new bookings"))
    message_en = MultilineTextField(
        lazy_gettext("Message in English"), MAX_MESSAGE_LENGTH, is_required=False
    )
    message_ar = MultilineTextField(
        lazy_gettext("Message in Arabic"), MAX_MESSAGE_LENGTH, is_required=False
    )

    def validate_message_en(self, field: Field) -> None:
        if self.is_paused.data and not field.data:
            raise ValidationError(REQUIRED_MESSAGE)

    validate_message_ar = validate_message_en

    def get_values(self) -> dict[str, Any]:
        message = {"en": self.message_en.data, "ar": self.message_ar.data}
        return {"pause_message": message if self.is_paused.data else None}


FORM_CLASSES: dict[str, type[SettingsForm]] = {
    "tariff": TariffForm,
    "rate": RateForm,
    "phones": PhonesForm,
    "pause": PauseForm,
}


@blueprint.get("")
@require_reviewer
def show_settings() -> ResponseReturnValue:
    return _render_settings()


@blueprint.post("/<any(tariff, rate, phones, pause):group>")
@require_reviewer
def save_settings(group: str) -> ResponseReturnValue:
    form = FORM_CLASSES[group]()
    previous_values = form.select_values(lock_business_settings())
    is_valid = form.validate()
    with report_api_error():
        require_shown_checksum(calculate_checksum(previous_values))
        if is_valid:
            revision = save_business_settings(**form.get_values())
            if changes := describe_changes(previous_values, form.get_values()):
                record_audit_entry(
                    g.reviewer, AuditAction.SETTINGS_UPDATED, revision, changes=changes
                )
            flash(gettext("Changes saved."))
            return redirect(url_for(".show_settings"))
    return _render_settings(**{group: form})


@blueprint.get("/sample-fares")
@require_reviewer
def show_sample_fares() -> str:
    """Render the preview of the tariff in the query string, while the reviewer types it."""
    samples = _calculate_sample_fares(TariffForm(request.args, meta={"csrf": False}))
    return render_template("console/partials/sample_fares.html", samples=samples)


def _parse_phone_list(text: str) -> list[str]:
    try:
        phones = [normalize_phone(part) for part in PHONE_SEPARATOR.split(text) if part.strip()]
    except InvalidInputError as error:
        raise ValidationError(MESSAGES_BY_CODE[error.code]) from error
    return list(dict.fromkeys(phones))


def _calculate_sample_fares(form: SettingsForm | None) -> list[tuple[int, int, int | None]]:
    """Return each distance with its current fare and, unless `form` is invalid, its new fare."""
    current_tariff = get_current_tariff()
    new_tariff: Tariff | None = current_tariff
    if form is not None:
        new_tariff = Tariff(**form.get_values()) if form.validate() else None
    return [
        (
            meters,
            calculate_fare(meters, current_tariff).total_lbp,
            calculate_fare(meters, new_tariff).total_lbp if new_tariff else None,
        )
        for meters in SAMPLE_DISTANCES_METERS
    ]


def _render_settings(**submitted_forms: SettingsForm) -> ResponseReturnValue:
    settings = get_business_settings()
    message = settings.pause_message
    shown_values = asdict(settings) | {
        "support_phone": settings.support_phone and format_phone(settings.support_phone),
        "on_call_phones": "\n".join(map(format_phone, settings.on_call_phones)),
        "is_paused": message is not None,
        "message_en": message and message["en"],
        "message_ar": message and message["ar"],
    }
    forms, checksums = {}, {}
    for group, form_class in FORM_CLASSES.items():
        forms[group] = form_class(formdata=None, data=shown_values)
        checksums[group] = calculate_checksum(form_class.select_values(settings))
    return render_section(
        "settings",
        settings=settings,
        forms_by_group=forms | submitted_forms,
        checksums=checksums,
        samples=_calculate_sample_fares(submitted_forms.get("tariff")),
    )
