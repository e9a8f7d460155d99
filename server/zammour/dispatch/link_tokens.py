"""Secret tokens in the public links of shared trips and deliveries."""

import re
import secrets

from zammour.core.errors import NotFoundError
from zammour.core.runtime.config import get_settings

TOKEN_LENGTH = 32
TOKEN_PATTERN = re.compile(f"[0-9a-f]{{{TOKEN_LENGTH}}}")


def generate_link_token() -> str:
    # Hexadecimal, because chat apps treat `_` as markup and drop a trailing `-` from a link.
    return secrets.token_hex(TOKEN_LENGTH // 2)


def validate_link_token(token: str) -> None:
    if not TOKEN_PATTERN.fullmatch(token):
        raise NotFoundError("not_found", f"token must be {TOKEN_LENGTH} hexadecimal characters")


def remove_trailing_punctuation(path: str) -> str:
    """Remove what a chat app took into a link from the sentence around it, such as "." or ")"."""
    return re.sub(f"(?<={TOKEN_PATTERN.pattern})[^0-9A-Za-z]+$", "", path)


def build_public_url(path: str) -> str:
    return get_settings().public_url.rstrip("/") + path
