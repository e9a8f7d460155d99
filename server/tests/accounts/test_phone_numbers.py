import pytest

from zammour.accounts.phone_numbers import normalize_phone
from zammour.core.errors import InvalidInputError


@pytest.mark.parametrize(
    "text",
    [
        "03654321",
        "3 654 321",
        "03/65-43-21",
        "+961 (0)3 654321",
        "00 961 03 654321",
        "9613654321",
        "+009613654321",
        "tel:+9613654321",
        "٠٣ ٦٥٤ ٣٢١",
        "۰۳۶۵۴۳۲۱",
        "\u202a+961\u00a03 654 321\u202c",
    ],
)
def test_normalize_phone_gives_one_number_for_every_format(text):
    assert normalize_phone(text) == "+9613654321"


def test_normalize_phone_accepts_foreign_mobile():
    assert normalize_phone("0049 1512 3456789") == "+4915123456789"


@pytest.mark.parametrize("text", ["", "140", "+961", "70 654 32", "7O654321", "3o654321"])
def test_normalize_phone_rejects_invalid_number(text):
    with pytest.raises(InvalidInputError, match="phone"):
        normalize_phone(text)


def test_normalize_phone_rejects_landline_by_default():
    with pytest.raises(InvalidInputError, match="landline"):
        normalize_phone("01 654 321")


def test_normalize_phone_accepts_landline_when_allowed():
    assert normalize_phone("01 654 321", allow_landline=True) == "+9611654321"
