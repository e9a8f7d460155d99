"""Session tokens. A token names an AuthSession row, which alone decides whether it is valid."""

from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from flask import request
from flask_jwt_extended import create_access_token, decode_token
from jwt import PyJWTError

from zammour.core.errors import UnauthorizedError

SESSION_CLAIM = "sid"
CACHED_TOKEN_COUNT = 20_000


class TokenClaims(NamedTuple):
    user_id: UUID
    session_id: UUID


def sign_token(claims: TokenClaims) -> str:
    return create_access_token(
        str(claims.user_id),
        additional_claims={SESSION_CLAIM: str(claims.session_id)},
        expires_delta=False,
    )


@lru_cache(CACHED_TOKEN_COUNT)
def verify_token(token: str) -> TokenClaims:
    """Check the signature. A token has no expiry claim, so the result never changes."""
    try:
        claims = decode_token(token)
    except PyJWTError as error:
        raise UnauthorizedError("unauthorized", f"The token is invalid: {error}") from error
    return TokenClaims(UUID(claims["sub"]), UUID(claims[SESSION_CLAIM]))


def verify_request_token() -> TokenClaims:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme != "Bearer":
        raise UnauthorizedError("unauthorized", "The Authorization header has no Bearer token")
    return verify_token(token)
