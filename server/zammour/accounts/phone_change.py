from flask_limiter.util import get_remote_address
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from zammour.accounts.models import SignInCode, User
from zammour.accounts.phone_numbers import normalize_phone
from zammour.accounts.service import lock_user, publish_user
from zammour.accounts.sessions import lock_current_account, revoke_other_sessions
from zammour.accounts.sign_in_codes import check_code, consume_code
from zammour.core.errors import ConflictError
from zammour.core.storage.database import db


def change_phone(user: User, phone: str, code: str) -> User:
    """Move the account to `phone`, which has received `code`, and revoke its other sessions."""
    normalized_phone = normalize_phone(phone)
    if normalized_phone == user.phone:  # A retry after a lost response.
        return user

    code_id = check_code(normalized_phone, code, get_remote_address(), idempotency_key=None)
    # check_code commits, so the account may have been deleted or suspended meanwhile.
    lock_current_account()
    consume_code(code_id, idempotency_key=None)

    revoke_other_sessions(user)
    previous_phone = lock_user(user.id).phone
    db.session.execute(delete(SignInCode).where(SignInCode.phone == previous_phone))
    user.phone = normalized_phone
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ConflictError("phone_in_use", "phone belongs to another account") from error
    publish_user(user)
    return user
