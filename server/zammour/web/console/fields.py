"""Form fields that accept input as people type or paste it. macros/forms.html renders them."""

import re
from contextlib import suppress
from typing import Any

from flask_wtf import FlaskForm
from wtforms import IntegerField, StringField, ValidationError
from wtforms.validators import DataRequired, InputRequired

from zammour.accounts.phone_numbers import normalize_phone
from zammour.accounts.schemas import MAX_PHONE_LENGTH
from zammour.core.errors import InvalidInputError
from zammour.core.text import normalize_digits
from zammour.web.console.errors import MESSAGES_BY_CODE
from zammour.web.formatting import format_number
from zammour.web.messages import gettext, lazy_gettext

REQUIRED_MESSAGE = lazy_gettext("Fill in this field.")
THOUSANDS_SEPARATORS = re.compile(r"[,.٬،\s](?=\d{3}\b)")


class ConsoleForm(FlaskForm):
    class Meta:
        csrf = False  # The blueprint has already checked the token.


class TextField(StringField):
    """Trimmed text of bounded length that PostgreSQL can store."""

    def __init__(
        self, label: Any, max_length: int, is_required: bool = True, **options: Any
    ) -> None:
        validators = [DataRequired(REQUIRED_MESSAGE)] if is_required else []
        super().__init__(label, validators, **options)
        self.max_length = max_length
        self.render_kw = {"maxlength": max_length, "required": "" if is_required else None}

    def process_formdata(self, values: list[str]) -> None:
        # Browsers count a line break as one character, but send two.
        text = "".join(map(str, values[:1])).replace("\r\n", "\n").replace("\0", "").strip()
        self.data = text if normalize_digits(text).strip() else ""

    def pre_validate(self, form: Any) -> None:
        if len(self.data or "") > self.max_length:
            raise ValidationError(gettext("This text is too long. Shorten it."))


class PhoneField(TextField):
    """A mobile number. Validation converts `data` to E.164."""

    def __init__(self, label: Any, **options: Any) -> None:
        super().__init__(label, MAX_PHONE_LENGTH, **options)
        self.render_kw |= {"type": "tel", "dir": "ltr", "placeholder": "70 123 456"}

    def post_validate(self, form: Any, validation_stopped: bool) -> None:
        if self.errors:
            return
        try:
            self.data = normalize_phone(self.data)
        except InvalidInputError as error:
            raise ValidationError(MESSAGES_BY_CODE[error.code]) from error


class WholeNumberField(IntegerField):
    data: Any

    def __init__(self, label: Any, minimum: int, maximum: int, **options: Any) -> None:
        super().__init__(label, [InputRequired(REQUIRED_MESSAGE)], **options)
        self.minimum = minimum
        self.maximum = maximum
        # A number input would reject Arabic-Indic digits and thousands separators.
        self.render_kw = {"required": "", "dir": "ltr", "inputmode": "numeric"}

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
