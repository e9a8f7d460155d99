"""Normalisation of text as people type or paste it."""

import re
import secrets
import unicodedata

# Omits 0, O, 1 and I, which are confused when a code is read aloud or typed.
TYPEABLE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
# Characters outside the category Cf that draw nothing: blank letters and variation selectors.
BLANK_CHARACTERS = re.compile(
    r"[\u034f\u115f\u1160\u17b4\u17b5\u180b-\u180f\u2800\u3164\ufe00-\ufe0f\uffa0"
    r"\U0001d159\U000e0100-\U000e01ef]"
)
# Six or more digits, in groups as people write a phone number.
PHONE_NUMBER_PATTERN = re.compile(
    r"\+?(?:\(\+?\d{1,4}\) ?\d|\d)(?:(?:[ \xa0./-]| ?\(0\) ?)?\d){5,}"
)


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


def remove_invisible_characters(text: str) -> str:
    characters = BLANK_CHARACTERS.sub("", text)
    return "".join(character for character in characters if unicodedata.category(character) != "Cf")


def has_visible_characters(text: str) -> bool:
    """Tell whether `text` has more than spaces, control characters and combining marks."""
    categories = map(unicodedata.category, remove_invisible_characters(text))
    return any(not category.startswith(("Z", "Cc", "M")) for category in categories)


def normalize_digits(text: str) -> str:
    """Convert digits of any script to Western digits, and remove invisible characters."""
    characters = remove_invisible_characters(text)
    return "".join(str(unicodedata.decimal(character, character)) for character in characters)


def isolate_phone_numbers(text: str) -> str:
    """Mark each phone number as left to right, because Arabic text reverses its groups."""
    return PHONE_NUMBER_PATTERN.sub(
        lambda match: match[0] if match[0].isdecimal() else f"\u2066{match[0]}\u2069", text
    )


def normalize_code(text: str) -> str:
    """Reduce a code, PIN or token to upper-case letters and Western digits."""
    return "".join(filter(str.isalnum, normalize_digits(text))).upper()


def generate_code(length: int, alphabet: str = TYPEABLE_ALPHABET) -> str:
    return "".join(secrets.choice(alphabet) for _ in range(length))
