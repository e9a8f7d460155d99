import pytest

from tests.helpers.input_cases import INPUT_CASES
from zammour.accounts.phone_numbers import normalize_phone
from zammour.core.errors import InvalidInputError


@pytest.mark.parametrize(("text", "expected"), [case for case in INPUT_CASES["phones"] if case[1]])
def test_normalize_phone_accepts_every_format(text, expected):
    assert normalize_phone(text) == expected


@pytest.mark.parametrize("text", [text for text, phone in INPUT_CASES["phones"] if not phone])
def test_normalize_phone_rejects_invalid_number(text):
    with pytest.raises(InvalidInputError, match="phone"):
        normalize_phone(text)


def test_normalize_phone_rejects_landline_by_default():
    with pytest.raises(InvalidInputError, match="landline"):
        normalize_phone("01 654 321")


def test_normalize_phone_accepts_landline_when_allowed():
    assert normalize_phone("01 654 321", allow_landline=True) == "+9611654321"
