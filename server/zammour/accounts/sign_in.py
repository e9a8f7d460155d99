from flask_limiter.util import get_remote_address

from zammour.accounts.models import User
from zammour.accounts.phone_numbers import normalize_phone
from zammour.accounts.service import ensure_account, lock_account_by_phone
from zammour.accounts.sign_in_codes import check_code, consume_code, send_code
from zammour.business_settings.service import get_business_settings
from zammour.core.errors import ForbiddenError


def request_sign_in_code(phone: str) -> str:
    """Send a code to `phone`, in any format, and return the number in E.164."""
    normalized_phone = normalize_phone(phone)
    send_code(normalized_phone, get_remote_address())
    return normalized_phone


def verify_sign_in_code(phone: str, code: str, idempotency_key: str | None = None) -> User:
    """Return the account of `phone`, created if it is new, when `code` is correct."""
    normalized_phone = normalize_phone(phone)
    user = authenticate_phone(normalized_phone, code, idempotency_key)
    return user or ensure_account(normalized_phone)


def authenticate_phone(
    normalized_phone: str, code: str, idempotency_key: str | None
) -> User | None:
    """Consume `code`, and return the account of `normalized_phone` if it has one."""
    code_id = check_code(normalized_phone, code, get_remote_address(), idempotency_key)
    # Lock the account before the code's row. Account deletion takes both locks in that order, so
    # the reverse order could deadlock.
    user = lock_account_by_phone(normalized_phone)
    consume_code(code_id, idempotency_key)
    if user and user.suspended_at:
        details = {"supportPhone": get_business_settings().support_phone}
        raise ForbiddenError("account_suspended", f"User {user.id} is suspended", details)
    return user
