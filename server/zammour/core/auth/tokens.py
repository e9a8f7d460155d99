"""Session tokens. A token names an AuthSession row, which alone decides whether it is valid."""

from typing import Any, NamedTuple
from uuid import UUID

from flask import g
from flask_jwt_extended import create_access_token, decode_token, get_jwt, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from zammour.core.errors import UnauthorizedError

SESSION_CLAIM = "sid"
# The libraries raise IndexError for a header such as ", , a", and UnicodeError for a surrogate.
INVALID_TOKEN_ERRORS = (JWTExtendedException, PyJWTError, IndexError, UnicodeError)


class TokenClaims(NamedTuple):
    user_id: UUID
    session_id: UUID


def sign_token(claims: TokenClaims) -> str:
    return create_access_token(
        str(claims.user_id),
        additional_claims={SESSION_CLAIM: str(claims.session_id)},
        expires_delta=False,
    )


def decode_claims(token: str) -> TokenClaims | None:
    """Return the claims of `token`, or None if it is malformed or its signature is wrong."""
    try:
        return _parse_claims(decode_token(token))
    except INVALID_TOKEN_ERRORS:
        return None


def verify_request_token() -> None:
    """Set `g.token_claims`, which is None unless the request has a correctly signed token."""
    try:
        g.token_claims = _parse_claims(get_jwt()) if verify_jwt_in_request(optional=True) else None
    except INVALID_TOKEN_ERRORS:
        g.token_claims = None


def get_token_claims() -> TokenClaims:
    """Return the claims of the request's token, or raise UnauthorizedError."""
    if g.token_claims is None:
        raise UnauthorizedError("unauthorized", "Authorization must hold a valid Bearer token")
    return g.token_claims


def _parse_claims(payload: dict[str, Any]) -> TokenClaims:
    return TokenClaims(UUID(payload["sub"]), UUID(payload[SESSION_CLAIM]))
