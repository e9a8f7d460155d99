import phonenumbers
from phonenumbers import NumberParseException, PhoneNumberFormat, PhoneNumberType

from zammour.core.errors import InvalidInputError
from zammour.core.text import normalize_digits

DEFAULT_REGION = "LB"
DEFAULT_CALLING_CODE = "+961"
MOBILE_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}


def normalize_phone(text: str, *, allow_landline: bool = False) -> str:
    """Return `text` as an E.164 number, Lebanese unless it has a country code."""
    compact_text = "".join(normalize_digits(text).split()).removeprefix("tel:")
    # phonenumbers drops or converts letters, which would turn a typo into another number.
    if any(character.isalpha() for character in compact_text):
        raise InvalidInputError("invalid_phone", "phone must not contain letters")
    try:
        number = phonenumbers.parse(compact_text, DEFAULT_REGION)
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
