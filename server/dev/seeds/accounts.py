"""One test account for each role."""

from dev.factories.accounts import create_user
from zammour.accounts.models import User
from zammour.accounts.service import find_user_by_phone
from zammour.core.auth.access import Role

TEST_ACCOUNTS = {
    Role.RIDER: ("+96170000001", "Maya Khoury"),
    Role.DRIVER: ("+96170000002", "Karim Haddad"),
    Role.STORE: ("+96170000003", "Rima Saab"),
    Role.COUNTER: ("+96170000004", "Hadi Nasser"),
    Role.REVIEWER: ("+96170000005", "Lara Aoun"),
}


def ensure_test_user(role: Role) -> User:
    phone, name = TEST_ACCOUNTS[role]
    return find_user_by_phone(phone) or create_user(name=name, phone=phone, roles=[role])


def seed_data() -> None:
    for role in TEST_ACCOUNTS:
        ensure_test_user(role)
