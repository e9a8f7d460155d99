"""The parts of a person's name. The app's utils/text.js follows the same rules."""

import re

from zammour.core.text import remove_invisible_characters

# Words that are not a name without the next word, as in "Abou Ali", or the previous one.
NAME_PREFIXES = (
    "abo?u|abo|bou|o?umm?|[ei]mm?|abd|abd[aeu]l|abdoul|abed(?= [ae]l)|[ae]l"
    "|hajj?|hajj[ae]h?|[cs]heikh|dr|mrs?"
    "|[أا]?بو|[أإا]م|عبد|(?:ال)?(?:حا?جة?|شيخ|دكتورة?)|د"
)
NAME_SUFFIXES = "allah|(?:[ae][ld][ -]?)?d(?:ine?|een)|الله|الدين"
FIRST_NAME_PATTERN = re.compile(
    rf"(?:(?:{NAME_PREFIXES})\.? )*\S+(?: (?:{NAME_SUFFIXES})(?!\S))?", re.IGNORECASE
)


def get_first_name(name: str) -> str:
    match = FIRST_NAME_PATTERN.match(" ".join(remove_invisible_characters(name).split()))
    return match[0] if match else ""


def get_initial(name: str | None) -> str:
    """Return the first letter or digit of `name` in upper case, or "" if it has none."""
    return next(filter(str.isalnum, remove_invisible_characters(name or "")), "").upper()
