import re
import unicodedata

import phonenumbers
from phonenumbers import NumberParseException, PhoneNumberFormat, PhoneNumberType

from zammour.core.errors import InvalidInputError
from zammour.core.text import normalize_digits

DEFAULT_REGION = "LB"
DEFAULT_CALLING_CODE = "+961"
MOBILE_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}
# Words before or after the number, such as "Tel:". A single letter is a mistyped digit.
LABEL_PATTERN = re.compile(r"^[^\d+]*[^\W\d]{2}|[^\W\d]{2}\D*$")


def normalize_phone(text: str, *, allow_landline: bool = False) -> str:
    """Return `text` as an E.164 number, Lebanese unless it has a country code."""
    try:
        number = phonenumbers.parse(_compact_phone(text), DEFAULT_REGION)
    except NumberParseException as error:
        raise InvalidInputError("invalid_phone", f"phone cannot be parsed: {error}") from error

    number_type = phonenumbers.number_type(number)
    if number_type == PhoneNumberType.FIXED_LINE and not allow_landline:
        raise InvalidInputError("mobile_required", "phone is a landline and cannot receive SMS")
    if number_type not in {*MOBILE_TYPES, PhoneNumberType.FIXED_LINE}:
        raise InvalidInputError("invalid_phone", "phone is not a valid mobile or landline number")
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def is_foreign_phone(normalized_phone: str) -> bool:
    return not normalized_phone.startswith(DEFAULT_CALLING_CODE)


def normalize_partial_phone(text: str) -> str:
    """Return the digits of `text` as an E.164 number contains them: without a trunk zero."""
    digits = re.sub(r"\D", "", normalize_digits(text)).lstrip("0")
    return re.sub("^9610", "961", digits)


def _compact_phone(text: str) -> str:
    """Return the digits of `text`, after a plus sign if it has an international prefix."""
    number_text = LABEL_PATTERN.sub("", unicodedata.normalize("NFKC", normalize_digits(text)))
    # Dropping a letter would turn a typo into another number.
    if any(character.isalpha() for character in number_text):
        raise InvalidInputError("invalid_phone", "phone must not have letters among its digits")
    digits = re.sub(r"\D", "", number_text)
    is_international = "+" in number_text or digits.startswith("00")
    return f"+{digits.removeprefix('00')}" if is_international else digits
