"""One-time sign-in codes, for the app and the reviewer console."""

import string
from datetime import timedelta
from math import ceil

from flask_limiter.util import get_remote_address
from gevent import get_hub
from sqlalchemy import func, select
from werkzeug.security import check_password_hash, generate_password_hash

from zammour.accounts.models import SignInCode
from zammour.core.errors import InvalidInputError, RateLimitError, ServiceUnavailableError
from zammour.core.http.rate_limits import limiter
from zammour.core.runtime.adapters import CodeDeliveryError, get_adapters
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.core.storage.transactions import insert_row
from zammour.core.text import generate_code

CODE_LENGTH = 6

limit_sign_in_requests = limiter.shared_limit(
    lambda: f"{get_settings().sign_in_requests_per_ip_per_hour}/hour",
    scope="sign_in",
    key_func=get_remote_address,
)


def send_code(phone: str) -> None:
    """Send a new code to the E.164 number `phone`. It replaces any earlier code."""
    _check_send_limits(_lock_recent_codes(phone))

    code = generate_code(CODE_LENGTH, string.digits)
    # scrypt takes about 100 ms, so it runs outside the event loop.
    code_hash = get_hub().threadpool.apply(generate_password_hash, (code,))
    expires_at = get_now() + timedelta(seconds=get_settings().code_lifetime_seconds)
    code_row = insert_row(SignInCode(phone=phone, code_hash=code_hash, expires_at=expires_at))
    db.session.commit()  # Frees the connection, or a slow gateway would exhaust the pool.
    try:
        get_adapters().code_sender.send(phone, code)
    except CodeDeliveryError as error:
        db.session.delete(code_row)
        db.session.commit()
        raise ServiceUnavailableError("code_not_sent", "The SMS gateway failed") from error


def consume_code(phone: str, code: str) -> None:
    """Mark the newest code of `phone` as used if it equals `code`, and raise otherwise."""
    max_attempts = get_settings().code_max_attempts
    newest_code = next(iter(_lock_recent_codes(phone)), None)
    if newest_code is None or newest_code.used_at or newest_code.expires_at <= get_now():
        raise InvalidInputError("code_expired", "phone has no unused, unexpired code")
    if newest_code.failed_attempt_count >= max_attempts:
        raise InvalidInputError("code_locked", f"code had {max_attempts} failed attempts")

    if not get_hub().threadpool.apply(check_password_hash, (newest_code.code_hash, code)):
        newest_code.failed_attempt_count += 1
        db.session.commit()  # The attempt counts although the request fails.
        remaining_attempts = max_attempts - newest_code.failed_attempt_count
        raise InvalidInputError(
            "wrong_code" if remaining_attempts else "code_locked",
            "code does not match",
            {"remainingAttempts": remaining_attempts},
        )
    newest_code.used_at = get_now()


def _lock_recent_codes(phone: str) -> list[SignInCode]:
    """Serialise requests for `phone`, which may have no row yet. Return its codes, newest first."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(phone, 0))))
    statement = (
        select(SignInCode)
        .where(SignInCode.phone == phone)
        .order_by(SignInCode.created_at.desc())
        .limit(get_settings().codes_per_phone_per_hour)
    )
    return list(db.session.scalars(statement))


def _check_send_limits(recent_codes: list[SignInCode]) -> None:
    settings = get_settings()
    if len(recent_codes) == settings.codes_per_phone_per_hour:
        _check_code_age(recent_codes[-1], timedelta(hours=1), "too_many_codes")
    if recent_codes:
        resend_interval = timedelta(seconds=settings.code_resend_seconds)
        _check_code_age(recent_codes[0], resend_interval, "code_resend_too_soon")


def _check_code_age(code: SignInCode, minimum_age: timedelta, error_code: str) -> None:
    retry_after_seconds = ceil((code.created_at + minimum_age - get_now()).total_seconds())
    if retry_after_seconds > 0:
        raise RateLimitError(
            error_code,
            f"phone can receive another code in {retry_after_seconds} s",
            {"retryAfterSeconds": retry_after_seconds},
        )
