"""One-time sign-in codes, for the app and the reviewer console.

A scrypt hash takes about 100 ms, so it runs in a native thread and outside any transaction. Each
client address gets one hash at a time per process, so that its burst delays only its own requests.
"""

import logging
import string
from contextlib import ExitStack
from datetime import timedelta
from math import ceil
from uuid import UUID

from flask_limiter.util import get_remote_address
from gevent import get_hub
from sqlalchemy import func, select
from werkzeug.security import check_password_hash, generate_password_hash

from zammour.accounts.models import SignInCode
from zammour.accounts.phone_numbers import is_foreign_phone
from zammour.core.errors import InvalidInputError, RateLimitError, ServiceUnavailableError
from zammour.core.http.rate_limits import limiter, reserve_quota
from zammour.core.runtime.adapters import CodeDeliveryError, get_adapters
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.runtime.process_locks import get_process_lock
from zammour.core.storage.database import db
from zammour.core.storage.transactions import insert_row
from zammour.core.text import generate_code

CODE_LENGTH = 6
# The share of each daily limit that one client address may use, so that it cannot block sign-in.
ADDRESS_SHARE = 0.2

logger = logging.getLogger(__name__)

limit_sign_in_requests = limiter.shared_limit(
    lambda: f"{get_settings().sign_in_requests_per_ip_per_hour}/hour",
    scope="sign_in",
    key_func=get_remote_address,
)


def send_code(phone: str, client_address: str) -> None:
    """Send a new code to the E.164 number `phone`. It replaces any earlier code."""
    code = generate_code(CODE_LENGTH, string.digits)
    with ExitStack() as quotas:
        with get_process_lock("code_hash", client_address):
            _check_phone_limits(_lock_recent_codes(phone))
            db.session.commit()
            _reserve_daily_quotas(quotas, phone, client_address)
            code_row = _store_code(phone, code)
        try:
            get_adapters().code_sender.send(phone, code)
        except CodeDeliveryError as error:
            db.session.delete(code_row)
            db.session.commit()
            raise ServiceUnavailableError("code_not_sent", "The SMS gateway failed") from error


def _store_code(phone: str, code: str) -> SignInCode:
    code_hash = get_hub().threadpool.apply(generate_password_hash, (code,))
    # Another process may have stored a code for `phone` during the hash.
    _check_phone_limits(_lock_recent_codes(phone))
    expires_at = get_now() + timedelta(seconds=get_settings().code_lifetime_seconds)
    code_row = insert_row(SignInCode(phone=phone, code_hash=code_hash, expires_at=expires_at))
    db.session.commit()
    return code_row


def check_code(phone: str, code: str, client_address: str, idempotency_key: str | None) -> UUID:
    """Return the ID of the newest code of `phone` if it equals `code`, and raise otherwise."""
    with get_process_lock("code_hash", client_address):
        code_row = _record_attempt(phone, idempotency_key)
        is_correct = get_hub().threadpool.apply(check_password_hash, (code_row.code_hash, code))
    if not is_correct:
        remaining_attempts = get_settings().code_max_attempts - code_row.failed_attempt_count
        raise InvalidInputError(
            "wrong_code" if remaining_attempts else "code_locked",
            "code does not match",
            {"remainingAttempts": remaining_attempts},
        )
    return code_row.id


def consume_code(code_id: UUID, idempotency_key: str | None) -> None:
    """Mark a code that check_code accepted as used by the request with `idempotency_key`."""
    code_row = db.session.get(SignInCode, code_id, with_for_update=True, populate_existing=True)
    if code_row is None or _is_used_by_another_request(code_row, idempotency_key):
        raise _build_expired_error()
    code_row.used_at = get_now()
    code_row.idempotency_key = idempotency_key
    code_row.failed_attempt_count -= 1


def _is_used_by_another_request(code_row: SignInCode, idempotency_key: str | None) -> bool:
    is_retry = idempotency_key is not None and idempotency_key == code_row.idempotency_key
    return code_row.used_at is not None and not is_retry


def _record_attempt(phone: str, idempotency_key: str | None) -> SignInCode:
    """Commit the attempt as failed before its hash, so that concurrent guesses all count."""
    max_attempts = get_settings().code_max_attempts
    code_row = next(iter(_lock_recent_codes(phone)), None)
    if (
        code_row is None
        or _is_used_by_another_request(code_row, idempotency_key)
        or code_row.expires_at <= get_now()
    ):
        raise _build_expired_error()
    if code_row.failed_attempt_count >= max_attempts:
        raise InvalidInputError("code_locked", f"code had {max_attempts} failed attempts")
    code_row.failed_attempt_count += 1
    db.session.commit()
    return code_row


def _build_expired_error() -> InvalidInputError:
    return InvalidInputError("code_expired", "phone has no unused, unexpired code")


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


def _reserve_daily_quotas(quotas: ExitStack, phone: str, client_address: str) -> None:
    """Count a code towards each daily limit. `quotas` undoes that if the code is not sent."""
    settings = get_settings()
    code_limits = [("codes", settings.codes_per_day)]
    if is_foreign_phone(phone):
        code_limits.append(("foreign_codes", settings.foreign_codes_per_day))
    for scope, code_count in code_limits:
        address_limit = f"{ceil(code_count * ADDRESS_SHARE)}/day"
        quotas.enter_context(reserve_quota(address_limit, scope, client_address))
        try:
            quotas.enter_context(reserve_quota(f"{code_count}/day", scope))
        except RateLimitError as error:
            logger.error("Sign-in code not sent. %s", error.message)
            raise


def _check_phone_limits(recent_codes: list[SignInCode]) -> None:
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
