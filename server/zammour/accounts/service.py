from uuid import UUID

from sqlalchemy import select

from zammour.accounts.models import User
from zammour.accounts.schemas import INVITE_CODE_LENGTH, UserSchema
from zammour.core.auth.access import Role
from zammour.core.auth.account_locks import LockMode, lock_account
from zammour.core.errors import InvalidInputError
from zammour.core.locales import Locale, get_request_locale
from zammour.core.realtime.events import SocketEvent, publish_event
from zammour.core.storage.database import db
from zammour.core.storage.transactions import insert_row, lock_row
from zammour.core.text import generate_code

user_schema = UserSchema()


def find_user_by_phone(normalized_phone: str) -> User | None:
    return db.session.scalar(select(User).where(User.phone == normalized_phone))


def lock_user(user_id: UUID) -> User:
    return lock_row(User, User.id == user_id)


def lock_account_by_phone(normalized_phone: str) -> User | None:
    user = find_user_by_phone(normalized_phone)
    if user is None:
        return None
    lock_account(user.id, LockMode.SHARED)
    db.session.refresh(user)
    # A deletion or a change of number may have committed while the lock was awaited.
    return user if user.phone == normalized_phone else None


def create_account(normalized_phone: str) -> User:
    invite_code = generate_code(INVITE_CODE_LENGTH)
    while _find_user_by_invite_code(invite_code):
        invite_code = generate_code(INVITE_CODE_LENGTH)
    return insert_row(
        User(phone=normalized_phone, invite_code=invite_code, locale=get_request_locale())
    )


def ensure_account(normalized_phone: str) -> User:
    """Return or create the account of `normalized_phone`. Its deletion waits for the commit."""
    return lock_account_by_phone(normalized_phone) or create_account(normalized_phone)


def register_user(user: User, name: str, invite_code: str | None = None) -> User:
    """Set the name. Only the first registration can record an inviter, and never the user."""
    lock_user(user.id)
    if invite_code and user.name is None:
        inviter = _find_user_by_invite_code(invite_code)
        if inviter is None or inviter.deleted_at:
            raise InvalidInputError("unknown_invite_code", f"No user has inviteCode {invite_code}")
        if inviter.id != user.id:
            user.invited_by = inviter.id
    return update_profile(user, name=name)


def update_profile(user: User, name: str | None = None, locale: Locale | None = None) -> User:
    if name:
        user.name = " ".join(name.split())
    if locale:
        user.locale = locale
    publish_user(user)
    return user


def grant_role(user: User, role: Role) -> None:
    if role not in lock_user(user.id).roles:
        user.roles = [*user.roles, role]
        publish_user(user)


def revoke_role(user: User, role: Role) -> None:
    if role in lock_user(user.id).roles:
        user.roles = [other_role for other_role in user.roles if other_role != role]
        publish_user(user)


def publish_user(user: User) -> None:
    """Send the user's name, roles and points balance to their phones."""
    publish_event(user.id, SocketEvent.USER_UPDATE, user_schema, user)


def _find_user_by_invite_code(invite_code: str) -> User | None:
    return db.session.scalar(select(User).where(User.invite_code == invite_code))
