from zammour.accounts.models import User
from zammour.accounts.phone_numbers import normalize_phone
from zammour.accounts.service import ensure_account, lock_account_by_phone
from zammour.accounts.sessions import revoke_current_session
from zammour.accounts.sign_in_codes import consume_code, send_code
from zammour.core.errors import ForbiddenError
from zammour.core.runtime.config import get_settings


def request_sign_in_code(phone: str) -> str:
    """Send a code to `phone`, in any format, and return the number in E.164."""
    normalized_phone = normalize_phone(phone)
    send_code(normalized_phone)
    return normalized_phone


def verify_sign_in_code(phone: str, code: str) -> User:
    """Return the account of `phone`, created if it is new, when `code` is correct."""
    normalized_phone = normalize_phone(phone)
    lock_account_by_phone(normalized_phone)  # Before the code's row, which a deletion needs too.
    consume_code(normalized_phone, code)
    user = ensure_account(normalized_phone)
    if user.suspended_at:
        details = {"supportPhone": get_settings().support_phone}
        raise ForbiddenError("account_suspended", f"User {user.id} is suspended", details)
    return user


def sign_out(user: User) -> None:
    user.push_token = None
    revoke_current_session()
