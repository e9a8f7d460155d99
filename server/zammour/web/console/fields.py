"""Form fields that accept input as people type or paste it. macros/forms.html renders them."""

import re
from contextlib import suppress
from typing import Any

from flask_babel import gettext, lazy_gettext
from wtforms import IntegerField, StringField, ValidationError
from wtforms.validators import DataRequired, InputRequired, Length, Optional
from wtforms.widgets import TelInput, TextArea, TextInput

from zammour.accounts.phone_numbers import normalize_phone
from zammour.accounts.schemas import MAX_PHONE_LENGTH
from zammour.core.errors import InvalidInputError
from zammour.core.text import has_visible_characters, normalize_digits
from zammour.web.console.errors import MESSAGES_BY_CODE
from zammour.web.formatting import format_number

REQUIRED_MESSAGE = lazy_gettext("Fill in this field.")
TOO_LONG_MESSAGE = lazy_gettext("This text is too long. Shorten it.")
THOUSANDS_SEPARATORS = re.compile(r"[,.٬،\s](?=\d{3}\b)")


class TextField(StringField):
    """Trimmed text of at most `max_length` characters, without NUL, which PostgreSQL rejects."""

    def __init__(
        self, label: Any, max_length: int, is_required: bool = True, **options: Any
    ) -> None:
        presence = DataRequired(REQUIRED_MESSAGE)
        length = Length(max=max_length, message=TOO_LONG_MESSAGE)
        super().__init__(label, [presence, length] if is_required else [length], **options)

    def process_formdata(self, values: list[str]) -> None:
        # `maxlength` counts a line break as one character, but browsers submit it as CRLF.
        text = "".join(map(str, values[:1])).replace("\r\n", "\n").replace("\0", "").strip()
        self.data = text if has_visible_characters(text) else ""


class MultilineTextField(TextField):
    widget = TextArea()


class PhoneField(TextField):
    """A mobile number. Validation converts `data` to E.164."""

    data: Any
    widget = TelInput()
    allows_landline = False

    def __init__(self, label: Any, **options: Any) -> None:
        attributes = {"dir": "ltr", "placeholder": "70 123 456"}
        super().__init__(label, MAX_PHONE_LENGTH, render_kw=attributes, **options)

    def _value(self) -> str:
        """Show a submitted number as it was typed, not as E.164."""
        return self.raw_data[0] if self.raw_data else super()._value()

    def post_validate(self, form: Any, validation_stopped: bool) -> None:
        if self.errors:
            return
        try:
            self.data = (
                normalize_phone(self.data, allow_landline=self.allows_landline)
                if self.data
                else None
            )
        except InvalidInputError as error:
            raise ValidationError(MESSAGES_BY_CODE[error.code]) from error


class PublicPhoneField(PhoneField):
    """An optional number for people to call, which may be a landline."""

    allows_landline = True

    def __init__(self, label: Any, **options: Any) -> None:
        super().__init__(label, is_required=False, **options)


class WholeNumberField(IntegerField):
    data: Any
    # <input type="number"> rejects Arabic-Indic digits and thousands separators.
    widget = TextInput()

    def __init__(
        self, label: Any, minimum: int, maximum: int, is_required: bool = True, **options: Any
    ) -> None:
        presence = InputRequired(REQUIRED_MESSAGE) if is_required else Optional()
        super().__init__(label, [presence], **options)
        self.minimum = minimum
        self.maximum = maximum
        self.render_kw = {"dir": "ltr", "inputmode": "numeric"}

    def _value(self) -> str:
        """Show a stored number with thousands separators."""
        return super()._value() if self.raw_data or self.data is None else format_number(self.data)

    def process_formdata(self, values: list[str]) -> None:
        self.data = None
        with suppress(IndexError, ValueError):
            self.data = int(THOUSANDS_SEPARATORS.sub("", normalize_digits(str(values[0]))))

    def pre_validate(self, form: Any) -> None:
        if self.data is None or not self.minimum <= self.data <= self.maximum:
            raise ValidationError(
                gettext(
                    "Enter a whole number from %(minimum)s to %(maximum)s.",
                    minimum=format_number(self.minimum),
                    maximum=format_number(self.maximum),
                )
            )
