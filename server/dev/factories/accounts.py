import string
from collections.abc import Iterable
from typing import Any

from zammour.accounts.models import User
from zammour.accounts.service import create_account, find_user_by_phone
from zammour.accounts.sessions import create_session
from zammour.core.auth.access import Role
from zammour.core.storage.database import db
from zammour.core.text import generate_code


def generate_phone() -> str:
    """Return a Lebanese mobile number that has no account."""
    while True:
        phone = f"+96171{generate_code(6, string.digits)}"
        if find_user_by_phone(phone) is None:
            return phone


def create_user(
    *,
    name: str | None = "Maya Khoury",
    phone: str | None = None,
    roles: Iterable[Role] = (),
    push_token: str | None = None,
    **columns: Any,
) -> User:
    """Create a registered rider who also has `roles`. `columns` sets other User columns."""
    user = create_account(phone or generate_phone())
    user.name = name
    user.roles = list(dict.fromkeys([Role.RIDER, *roles]))
    for column_name, value in columns.items():
        setattr(user, column_name, value)
    if push_token:
        create_session(user).push_token = push_token
    db.session.flush()
    return user


def create_reviewer() -> User:
    return create_user(name="Lara Aoun", roles=[Role.REVIEWER])
