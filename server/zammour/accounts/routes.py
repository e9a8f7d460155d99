from typing import Any
from uuid import UUID

from zammour.accounts import phone_change, service, sign_in
from zammour.accounts.models import User
from zammour.accounts.schemas import (
    CodeRequestSchema,
    CommandResultSchema,
    PhoneSchema,
    ProfileUpdateSchema,
    RegistrationSchema,
    SessionSchema,
    UserSchema,
    VerificationSchema,
)
from zammour.accounts.sessions import issue_token
from zammour.accounts.sign_in_codes import limit_sign_in_requests
from zammour.core.auth.access import allow_anonymous, get_current_user, require_user
from zammour.core.http.api import Blueprint
from zammour.core.http.idempotency import (
    document_idempotency_key,
    find_response_body,
    get_idempotency_key,
)
from zammour.core.runtime.config import get_settings

blueprint = Blueprint("accounts", __name__)


@blueprint.post("/auth/code")
@allow_anonymous
@limit_sign_in_requests
@blueprint.arguments(PhoneSchema)
@blueprint.response(200, CodeRequestSchema)
def request_code(body: dict[str, Any]) -> dict[str, Any]:
    """Send a one-time sign-in code."""
    return {
        "phone": sign_in.request_sign_in_code(**body),
        "resend_after_seconds": get_settings().code_resend_seconds,
    }


@blueprint.post("/auth/verify")
@allow_anonymous
@limit_sign_in_requests
@document_idempotency_key
@blueprint.arguments(VerificationSchema)
@blueprint.response(200, SessionSchema)
def verify_code(body: dict[str, Any]) -> dict[str, Any]:
    """Exchange a sign-in code for a session token."""
    user = sign_in.verify_sign_in_code(**body, idempotency_key=get_idempotency_key())
    return {"token": issue_token(user), "user": user}


@blueprint.get("/me")
@require_user
@blueprint.response(200, UserSchema)
def get_profile() -> User:
    """Get the signed-in user."""
    return get_current_user()


@blueprint.patch("/me")
@require_user
@blueprint.arguments(ProfileUpdateSchema)
@blueprint.response(200, UserSchema)
def update_profile(body: dict[str, Any]) -> User:
    """Change the name or the language."""
    return service.update_profile(get_current_user(), **body)


@blueprint.post("/me/registration")
@require_user
@blueprint.arguments(RegistrationSchema)
@blueprint.response(200, UserSchema)
def register_user(body: dict[str, Any]) -> User:
    """Give a new account its name and, optionally, its inviter."""
    return service.register_user(get_current_user(), **body)


@blueprint.put("/me/phone")
@require_user
@limit_sign_in_requests
@blueprint.arguments(VerificationSchema)
@blueprint.response(200, UserSchema)
def change_phone(body: dict[str, Any]) -> User:
    """Move the account to a number that has received a code from POST /auth/code."""
    return phone_change.change_phone(get_current_user(), **body)


@blueprint.get("/me/commands/<uuid:idempotency_key>")
@require_user
@blueprint.response(200, CommandResultSchema)
def get_command_result(idempotency_key: UUID) -> dict[str, Any]:
    """Find out whether the user's request with this Idempotency-Key succeeded."""
    return {"result": find_response_body(get_current_user().id, str(idempotency_key))}
