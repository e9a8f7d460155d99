"""Normalisation of text as people type or paste it."""

import secrets
import unicodedata

# Omits 0, O, 1 and I, which are confused when a code is read aloud or typed.
TYPEABLE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


def normalize_digits(text: str) -> str:
    """Convert digits of any script to Western digits, and remove invisible direction marks."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in text
        if unicodedata.category(character) != "Cf"
    )


def normalize_code(text: str) -> str:
    """Reduce a code, PIN or token to upper-case letters and Western digits."""
    return "".join(filter(str.isalnum, normalize_digits(text))).upper()


def generate_code(length: int, alphabet: str = TYPEABLE_ALPHABET) -> str:
    return "".join(secrets.choice(alphabet) for _ in range(length))
