"""Reduces Arabic, English, French and Arabizi spellings to comparable keys.

A phonetic key has one Latin letter for each group of sounds that spellings confuse, with `c` for
ش and `x` for خ. Its skeleton omits the vowels, which Arabic writes only in part: Zahlé and زحلة
have the keys `zahla` and `zhla`, and share the skeleton `zhl`.
"""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

from zammour.core.text import normalize_digits
from zammour.geo.places.vocabulary import GENERIC_WORDS, JUNCTION_WORDS, STOP_WORDS

KEY_ALPHABET = "abcdfghijklmnrstuxz"

# Latin accents, Arabic vowel signs and hamza marks, the tatweel, and apostrophes.
IGNORED_CHARACTERS = re.compile("[\u0300-\u036f\u064b-\u065f\u0670\u0640'’‘`ʻʼʾʿ]")
FRENCH_ELISION = re.compile(r"\b[ld]['’]")
WORD = re.compile(r"[^\W_]+")
ARABIC_LETTER = re.compile("[\u0621-\u064a]")
ARABIC_ARTICLE = "ال"
MIN_STEM_LENGTH = 2
LETTER_VARIANTS = str.maketrans({"ة": "ه", "ى": "ي", "ی": "ي", "ک": "ك", "ٱ": "ا", "œ": "oe"})

LATIN_SOUNDS = {
    "sch": "c", "sh": "c", "ch": "c", "kh": "x", "gh": "g", "th": "t", "dh": "d", "ph": "f",
    "dj": "j", "ge": "je", "gi": "ji", "gue": "ge", "gui": "gi", "que": "ke", "qui": "ki",
    "ce": "se", "ci": "si", "cy": "si", "c": "k", "x": "ks", "ee": "i",
}  # fmt: skip
LATIN_SOUND = re.compile("|".join(LATIN_SOUNDS))
LETTERS_BY_SOUND = {
    "a": "e3اع", "b": "pبپ", "c": "ش", "d": "دض", "f": "vفڤ", "g": "8غگ", "h": "7حه",
    "i": "yي", "j": "جچ", "k": "q2قك", "l": "ل", "m": "م", "n": "ن", "r": "ر", "s": "9سص",
    "t": "6تطث", "u": "owو", "x": "5خ", "z": "زذظ", "": "ء",
}  # fmt: skip
LETTER_SOUNDS = {
    ord(letter): sound for sound, letters in LETTERS_BY_SOUND.items() for letter in letters
}
REDUNDANT_LETTER = re.compile(r"(.)(?=\1)|(?<=[aiu])h$", re.MULTILINE)
# Usually a ta marbuta, which sounds as a vowel.
FINAL_HA = re.compile("ه$", re.MULTILINE)
VOWEL_DELETIONS = str.maketrans("", "", "aiu")


def is_arabic(text: str) -> bool:
    return ARABIC_LETTER.search(text) is not None


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower case, without diacritics or direction marks."""
    return list(_normalize_words(text))


# One search splits its query several times, and the same names recur in results.
@lru_cache(maxsize=10_000)
def _normalize_words(text: str) -> tuple[str, ...]:
    if not text.isascii():
        text = normalize_digits(unicodedata.normalize("NFKD", text))
    text = FRENCH_ELISION.sub("", text.casefold())
    return tuple(WORD.findall(IGNORED_CHARACTERS.sub("", text).translate(LETTER_VARIANTS)))


def remove_arabic_article(word: str) -> str:
    stem = word.removeprefix(ARABIC_ARTICLE)
    return stem if len(stem) >= MIN_STEM_LENGTH else word


def convert_to_construct_state(word: str) -> str:
    """Sound a final ta marbuta as before another noun: the حارة of حارة حريك is "Haret"."""
    return f"{word[:-1]}ات" if word.endswith("ه") else word


def remove_stop_words(words: list[str]) -> list[str]:
    """Return `words` without articles and prepositions, unless nothing else would remain."""
    return [word for word in words if word not in NORMALIZED_STOP_WORDS] or words


def split_name(name: str) -> list[str]:
    """Return the words of `name`, without articles and prepositions."""
    return [remove_arabic_article(word) for word in remove_stop_words(split_words(name))]


def is_junction_word(word: str) -> bool:
    return remove_arabic_article(word) in NORMALIZED_JUNCTION_WORDS


def build_phonetic_key(word: str) -> str:
    return word if word.isdigit() else _transcribe_lines(word)


def build_phonetic_keys(words: Iterable[str]) -> list[str]:
    """Return the keys of many words that are not numbers, faster than one at a time."""
    return _transcribe_lines("\n".join(words)).split("\n")


def build_skeleton(key: str) -> str:
    """Return the consonants of `key`, after an `a` if it starts with any vowel."""
    consonants = key.translate(VOWEL_DELETIONS)
    return f"a{consonants}" if key.startswith(("a", "i", "u")) else consonants


def get_category_keys(word: str) -> list[str]:
    """Return the keys that a generic `word` shares with its synonyms, such as `#street`."""
    return CATEGORY_KEYS.get(remove_arabic_article(word), [])


def _transcribe_lines(text: str) -> str:
    sounds = LATIN_SOUND.sub(lambda match: LATIN_SOUNDS[match[0]], FINAL_HA.sub("a", text))
    return REDUNDANT_LETTER.sub("", sounds.translate(LETTER_SOUNDS))


def _build_category_keys() -> dict[str, list[str]]:
    category_keys: dict[str, list[str]] = {}
    for synonyms in map(split_words, GENERIC_WORDS):
        for word in synonyms:
            category_keys.setdefault(remove_arabic_article(word), []).append(f"#{synonyms[0]}")
    return category_keys


NORMALIZED_STOP_WORDS = frozenset(split_words(STOP_WORDS))
NORMALIZED_JUNCTION_WORDS = frozenset(split_words(JUNCTION_WORDS))
CATEGORY_KEYS = _build_category_keys()
